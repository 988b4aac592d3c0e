import { expect, type Page } from "@playwright/test";

export function getTitleButton(page: Page, title: string) {
  return page.getByRole("button", { name: `Title: ${title}` });
}

export function getTitleInput(page: Page) {
  return page.getByRole("textbox", { name: "Title" });
}

export async function openNewIssue(page: Page): Promise<void> {
  await page.getByRole("button", { name: "New issue" }).click();
  await expect(page.getByRole("heading", { name: "New issue" })).toBeVisible();
}

/** Opens the picker of a chip or of a New Issue row, such as "Priority", and selects an option. */
export async function selectFieldOption(page: Page, field: string, option: string): Promise<void> {
  await page.getByRole("button", { name: new RegExp(`^${field}[:,]`) }).click();
  await page.getByRole("radio", { name: new RegExp(`^${option}($|,)`) }).click();
  await expect(page.getByRole("radio")).toHaveCount(0);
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
