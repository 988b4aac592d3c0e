import { expect, type Page } from "@playwright/test";
import { getButton, tapButton, tapRadio, waitUntilSheetsClose } from "./controls";

export function getTitleButton(page: Page, title: string) {
  return getButton(page, `Title: ${title}`);
}

export function getTitleInput(page: Page) {
  return page.getByRole("textbox", { name: "Title" });
}

export async function openNewIssue(page: Page): Promise<void> {
  await tapButton(page, "New issue");
  await expect(page.getByRole("heading", { name: "New issue" })).toBeVisible();
}

/** Opens the picker of a chip or of a New Issue row, such as "Priority", and selects an option. */
export async function selectFieldOption(page: Page, field: string, option: string): Promise<void> {
  await tapButton(page, new RegExp(`^${field}[:,]`));
  await tapRadio(page, new RegExp(`^${option}($|,)`));
  await waitUntilSheetsClose(page);
}

/** Resolves when the offline cache holds the result of endpointName for issueId. */
export async function waitUntilStored(
  page: Page,
  endpointName: string,
  issueId: string,
): Promise<void> {
  await page.waitForFunction(
    (parts) => Object.keys(localStorage).some((key) => parts.every((part) => key.includes(part))),
    [`:${endpointName}(`, issueId],
  );
}
