import { expect, type Page } from "@playwright/test";

export function getIssueRow(page: Page, issueKey: string) {
  return page.getByRole("button", { name: new RegExp(`^${issueKey}, `) });
}

export function getSearchField(page: Page) {
  return page.getByPlaceholder("Search title or key");
}

/** Returns the keys of the rows that are mounted, in alphabetical order. */
export async function getListedKeys(page: Page): Promise<string[]> {
  const rows = page.getByRole("button", { name: /^[A-Z]+-\d+, / });
  const labels = await rows.evaluateAll((elements) => elements.map((row) => row.ariaLabel ?? ""));
  return labels.map((label) => label.slice(0, label.indexOf(","))).sort();
}

export async function expectSectionCounts(
  page: Page,
  counts: [todo: number, inProgress: number, done: number],
) {
  for (const [index, title] of ["To do", "In progress", "Done"].entries()) {
    const header = page.getByRole("button", { name: `${title}, ${counts[index]}`, exact: true });
    await expect(header.first()).toBeVisible();
  }
}

/** Opens the filter sheet, chooses the named chips and closes it. */
export async function applyFilterChips(page: Page, chipNames: string[]) {
  await page.getByRole("button", { name: /^Filter/ }).tap();
  const sheet = page.getByRole("dialog", { name: "Filter" });
  for (const name of chipNames) await sheet.getByRole("button", { name, exact: true }).tap();
  await sheet.getByRole("button", { name: /^Show / }).tap();
  await expect(sheet).toBeHidden();
}
