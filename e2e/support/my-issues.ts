import { expect, type Page } from "@playwright/test";
import { getButton, tapButton, waitUntilSheetsClose } from "./controls";

export function getIssueRow(page: Page, issueKey: string) {
  return getButton(page, new RegExp(`^${issueKey}, `));
}

export function getSearchField(page: Page) {
  return page.getByRole("searchbox", { name: "Search title or key" });
}

/** Returns the keys of the rows that are mounted, in alphabetical order. */
export async function getListedKeys(page: Page): Promise<string[]> {
  const rows = getButton(page, /^[A-Z]+-\d+, /);
  const labels = await rows.evaluateAll((elements) => elements.map((row) => row.ariaLabel ?? ""));
  return labels.map((label) => label.slice(0, label.indexOf(","))).sort();
}

export async function expectSectionCounts(
  page: Page,
  counts: [todo: number, inProgress: number, done: number],
) {
  for (const [index, title] of ["To do", "In progress", "Done"].entries()) {
    const header = getButton(page, `${title}, ${counts[index]}`);
    await expect(header.first()).toBeVisible();
  }
}

/** Opens the filter sheet, chooses the named chips and closes it. */
export async function applyFilterChips(page: Page, chipNames: string[]) {
  await tapButton(page, /^Filter/);
  for (const name of chipNames) await tapButton(page, name);
  await tapButton(page, /^Show /);
  await waitUntilSheetsClose(page);
}
