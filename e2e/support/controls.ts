import { expect, type Page } from "@playwright/test";

/** A name given as a string must match exactly. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

/** Taps the last match, which is the one in the topmost sheet or screen. */
export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).last().tap();
}

export function getOfflineBanner(page: Page) {
  return page.getByRole("alert").filter({ hasText: "Offline" });
}

/** A closed sheet stays in the page until its exit animation ends. */
export async function waitUntilSheetsClose(page: Page): Promise<void> {
  await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(0);
}
