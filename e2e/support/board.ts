import { expect, type Page } from "@playwright/test";
import { getButton, tapButton, tapRadio } from "./controls";
import { getTab } from "./navigation";

export function getCard(page: Page, issueKey: string) {
  return page.getByRole("tabpanel").getByRole("button", { name: new RegExp(`^${issueKey},`) });
}

export function getBoardTitle(page: Page) {
  return getButton(page, /^Switch board:/);
}

/** Opens the Board tab on a board of a project other than the current one. */
export async function openBoard(page: Page, projectName: string, boardName: string) {
  await getTab(page, "Board").tap();
  await getBoardTitle(page).tap();
  await tapButton(page, new RegExp(`boards? in ${projectName}$`));
  await tapRadio(page, boardName);
  await expect(getBoardTitle(page)).toHaveAccessibleName(new RegExp(`${boardName}$`));
}
