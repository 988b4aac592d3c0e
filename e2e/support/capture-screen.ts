import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";

import type { Locator, Page } from "@playwright/test";
import { waitForNextFrame } from "./gestures";

const OUTPUT_DIRECTORY = fileURLToPath(new URL("../../screenshots", import.meta.url));
const WIDTHS = (process.env.SCREENSHOT_WIDTHS || "320,390,430").split(",").map(Number);
const PHONE_ASPECT_RATIO = 844 / 390;
const MAX_CAPTURE_COUNT = 6;
const MIN_LONG_TIMER_MS = 2000;

/**
 * Writes screenshots/<name>.<light|dark>.<width>.png, then restores the viewport and theme.
 * scrollTarget is scrolled to the top of its list at each width, because a resize moves it.
 */
export async function captureScreen(
  page: Page,
  name: string,
  scrollTarget?: Locator,
): Promise<void> {
  const initialViewport = page.viewportSize();
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });

  for (const width of WIDTHS) {
    await page.setViewportSize({ width, height: Math.round(width * PHONE_ASPECT_RATIO) });
    if (scrollTarget) await scrollToTop(scrollTarget);
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      const filePath = path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.${width}.png`);
      await writeFile(filePath, await captureStableImage(page));
    }
  }

  await page.emulateMedia({ colorScheme: "light" });
  if (initialViewport) await page.setViewportSize(initialViewport);
}

/** Keeps a toast, banner or highlight that appears later on screen for all of its captures. */
export async function disableLongTimers(page: Page): Promise<void> {
  await page.evaluate((minDelayMs) => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) =>
        delayMs < minDelayMs ? startTimer(callback, delayMs) : 0,
    });
  }, MIN_LONG_TIMER_MS);
}

async function scrollToTop(target: Locator): Promise<void> {
  // This waits until the layout around target is stable.
  await target.scrollIntoViewIfNeeded();
  await target.evaluate((element) => {
    element.style.scrollMarginTop = "12px";
    element.scrollIntoView();
  });
}

/** Captures until two images match. A skeleton or a spinner never stops, hence the limit. */
async function captureStableImage(page: Page): Promise<Buffer> {
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === "lazy"),
  );
  let image = await captureNextFrame(page);
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const previousImage = image;
    image = await captureNextFrame(page);
    if (image.equals(previousImage)) break;
  }
  return image;
}

async function captureNextFrame(page: Page): Promise<Buffer> {
  await waitForNextFrame(page);
  return page.screenshot({ animations: "disabled" });
}
