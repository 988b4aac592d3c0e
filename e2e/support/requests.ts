import type { Page } from "@playwright/test";
import { getSampleId } from "../../dev/sample-data/sample-id";

type UrlPattern = string | RegExp;

const SERVER_ERROR = { status: 500, json: { code: "internal_error", message: "Injected fault" } };

/** Assertion options for a change that must reach another device. */
export const REALTIME_TIMEOUT = { timeout: 5000 };

export function getIssuePath(sampleIssueKey: string): string {
  return `/issues/${getSampleId("issue", sampleIssueKey)}`;
}

/** Answers the page's matching requests with status 500. */
export async function failRequests(page: Page, urlPattern: UrlPattern): Promise<void> {
  await page.route(urlPattern, (route) => route.fulfill(SERVER_ERROR));
}

/** Leaves the page's matching requests pending. The returned function fails them and later ones. */
export async function stallRequests(page: Page, urlPattern: UrlPattern): Promise<() => void> {
  let failStalledRequests = () => {};
  const failure = new Promise<void>((resolve) => (failStalledRequests = resolve));
  await page.route(urlPattern, async (route) => {
    await failure;
    await route.fulfill(SERVER_ERROR);
  });
  return failStalledRequests;
}
