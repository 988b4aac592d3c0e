import type { Page } from "@playwright/test";

/** Starts on My Issues, whose key search finds an issue in any of the user's projects. */
export async function openIssue(page: Page, issueKey: string): Promise<void> {
  await page.getByRole("searchbox", { name: "Search title or key" }).fill(issueKey);
  await page.getByRole("button", { name: new RegExp(`^${issueKey}\\b`) }).tap();
}
