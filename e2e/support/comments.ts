import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import type { Comment, NewComment } from "@/api/generated";

import type { ApiClient, UploadFile } from "./api-client";

export function getComposer(page: Page) {
  return page.getByRole("textbox", { name: "Comment", exact: true });
}

export function getSendButton(page: Page) {
  return page.getByRole("button", { name: "Send", exact: true });
}

export function getComment(page: Page, text: string) {
  return page.getByTestId("comment").filter({ hasText: text });
}

export async function sendComment(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await getSendButton(page).tap();
}

export async function attachFiles(page: Page, files: UploadFile[]): Promise<void> {
  await page.getByRole("button", { name: "Attach to comment" }).tap();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose file" }).tap();
  await (await fileChooser).setFiles(files);
}

export async function openCommentActions(page: Page, text: string): Promise<void> {
  await getComment(page, text)
    .getByRole("button", { name: /^Actions for/ })
    .tap();
}

/** Scrolls the issue's list until the "Comments" heading is at its top, or as near as it gets. */
export async function scrollToComments(page: Page): Promise<void> {
  const heading = page.getByRole("heading", { name: "Comments" });
  await expect(page.getByRole("switch", { name: "Follow" })).toBeVisible();
  await heading.evaluate((element) => element.parentElement?.parentElement?.scrollIntoView());
}

export function postComment(api: ApiClient, issueId: string, fields: Omit<NewComment, "id">) {
  return api.post<Comment>(`/issues/${issueId}/comments`, { id: randomUUID(), ...fields });
}
