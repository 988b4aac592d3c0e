import type { Page } from "@playwright/test";
import { getIssueRow, getSearchField } from "./my-issues";

/** Matches the tab bar and the board's column strip. Their names can end in a count. */
export function getTab(page: Page, name: string) {
  return page.getByRole("tab", { name: new RegExp(`^${name}\\b`) });
}

/** Starts on My Issues, whose key search finds an issue in any of the user's projects. */
export async function openIssue(page: Page, issueKey: string): Promise<void> {
  await getSearchField(page).fill(issueKey);
  await getIssueRow(page, issueKey).tap();
}
