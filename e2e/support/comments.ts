import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import type { Comment, NewComment } from "@/api/generated";
import type { ApiClient, TestFile } from "./api-client";
import { attachFiles } from "./attachments";
import { getButton } from "./controls";

export function getComposer(page: Page) {
  return page.getByRole("textbox", { name: "Comment", exact: true });
}

export function getSendButton(page: Page) {
  return getButton(page, "Send");
}

export function getComment(page: Page, text: string) {
  return page.getByTestId("comment").filter({ hasText: text });
}

export async function sendComment(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await getSendButton(page).tap();
}

export function attachToComment(page: Page, files: TestFile[]): Promise<void> {
  return attachFiles(page, "Attach to comment", "Choose file", files);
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
