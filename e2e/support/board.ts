import { expect, type Page } from "@playwright/test";

export function getColumnTab(page: Page, columnName: string) {
  return page.getByRole("tab", { name: new RegExp(`^${columnName}\\b`) });
}

export function getCard(page: Page, issueKey: string) {
  return page.getByRole("tabpanel").getByRole("button", { name: new RegExp(`^${issueKey},`) });
}

export function getBoardTitle(page: Page) {
  return page.getByRole("button", { name: /^Switch board:/ });
}

/** Opens the Board tab on a board of a project other than the current one. */
export async function openBoard(page: Page, projectName: string, boardName: string) {
  await page.getByRole("tab", { name: "Board" }).tap();
  await getBoardTitle(page).tap();
  await page.getByRole("button", { name: new RegExp(`boards? in ${projectName}$`) }).tap();
  await page.getByRole("radio", { name: boardName }).tap();
  await expect(getBoardTitle(page)).toHaveAccessibleName(new RegExp(`${boardName}$`));
}
