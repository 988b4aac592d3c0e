import { expect, type Page } from "@playwright/test";

const STABLE_FRAME_COUNT = 10;

/** A name given as a string must match exactly. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

/** Taps the last match, which is the one in the topmost sheet or screen. */
export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await waitUntilSheetIsStable(page);
  await getButton(page, name).last().tap();
}

export async function tapRadio(page: Page, name: string | RegExp): Promise<void> {
  await waitUntilSheetIsStable(page);
  await page.getByRole("radio", { name }).tap();
}

/**
 * An opening sheet pauses while it measures its content, for longer than the two frames that
 * Playwright checks, so a tap could land beside its target. Resolves at once without a sheet.
 */
async function waitUntilSheetIsStable(page: Page): Promise<void> {
  await page.evaluate(async (requiredFrameCount) => {
    let previousTop: number | undefined;
    for (let frameCount = 0; frameCount < requiredFrameCount;) {
      const title = document.querySelector("[role=dialog]:not([aria-hidden=true]) [role=heading]");
      if (!title) return;
      const { top } = title.getBoundingClientRect();
      frameCount = top === previousTop && top < window.innerHeight ? frameCount + 1 : 0;
      previousTop = top;
      await new Promise(requestAnimationFrame);
    }
  }, STABLE_FRAME_COUNT);
}

export function getOfflineBanner(page: Page) {
  return page.getByRole("alert").filter({ hasText: "Offline" });
}

/** A closed sheet stays in the page until its exit animation ends. */
export async function waitUntilSheetsClose(page: Page): Promise<void> {
  await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(0);
}
