import { fireEvent, screen, within } from "@testing-library/react-native";

import { PREFETCH_IDLE_DELAY_MS } from "@/store/offline/prefetch.listeners";

import { createAttachment, createIssue, dev, maya } from "./factories";
import { openIssueRow } from "./issueScreens";
import { getUploadField } from "./media";
import { httpError } from "./mockServer";
import { advanceTime, createTestDevice, launchApp } from "./renderApp";
import { pressButton } from "./userActions";

/** Dev's comment "Comment <number>" on OPS-1. A higher number is newer. */
export function createComment(number, fields = {}) {
  return {
    id: `comment-${number}`,
    issueId: "issue-1",
    parentCommentId: null,
    authorId: dev.id,
    bodyHtml: `<p>Comment ${number}</p>`,
    editedAt: null,
    deleted: false,
    createdAt: new Date(Date.UTC(2026, 0, 2, 0, number)).toISOString(),
    attachments: [],
    reactions: [],
    ...fields,
  };
}

/** The handlers are returned, so that a test can commit a write and then lose its response. */
function addCommentRoutes(server, data) {
  const findComment = (id) => data.comments.find((comment) => comment.id === id);

  function storeComment({ params, body: { attachmentIds, ...fields } }) {
    const attachments = attachmentIds.map((id) => createAttachment(id));
    const createdAt = new Date().toISOString();
    const comment = { ...fields, issueId: params.id, authorId: maya.id, attachments, createdAt };
    if (!findComment(fields.id)) data.comments.push(createComment(0, comment));
    data.issues.find(({ id }) => id === params.id).isWatching = true;
    return findComment(fields.id);
  }

  function setReaction({ params }, userIds) {
    const emoji = decodeURIComponent(params.emoji);
    const comment = findComment(params.id);
    const reactions = comment.reactions.filter((reaction) => reaction.emoji !== emoji);
    return Object.assign(comment, {
      reactions: userIds ? [...reactions, { emoji, userIds }] : reactions,
    });
  }

  server.on("POST /attachments", (request) => createAttachment(getUploadField(request, "id")));
  server.on("POST /issues/:id/comments", storeComment);
  server.on(
    "GET /comments/:id",
    ({ params }) => findComment(params.id) ?? httpError(404, "not_found"),
  );
  server.on("PATCH /comments/:id", ({ params, body: { bodyHtml } }) =>
    Object.assign(findComment(params.id), { bodyHtml, editedAt: new Date().toISOString() }),
  );
  server.on("DELETE /comments/:id", () => undefined);
  server.on("PUT /comments/:id/reactions/:emoji", (request) => setReaction(request, [maya.id]));
  server.on("DELETE /comments/:id/reactions/:emoji", (request) => setReaction(request));
  return { storeComment };
}

/** A device with OPS-1, OPS-2 and `comments`, for a test that registers routes before launching. */
export async function createThreadDevice(comments = []) {
  const device = await createTestDevice({ issues: [createIssue(1), createIssue(2)] });
  device.data.comments = comments;
  return { ...device, ...addCommentRoutes(device.server, device.data) };
}

export async function launchThread(device) {
  await launchApp(device);
  // The background prefetch would otherwise refetch the comments in the middle of a test.
  await advanceTime(PREFETCH_IDLE_DELAY_MS);
  await openIssueRow("OPS-1");
  return device;
}

export async function renderThread(comments = []) {
  return launchThread(await createThreadDevice(comments));
}

export const getComposer = () => screen.getByLabelText("Comment");

export function typeComment(text) {
  fireEvent.changeText(getComposer(), text);
}

export async function sendComment(text) {
  typeComment(text);
  await pressButton("Send");
}

/** Returns queries within the row of the comment that contains text. */
export function getRow(text) {
  const rows = screen.getAllByTestId("comment").map((row) => within(row));
  const row = rows.find((candidate) => candidate.queryByText(text));
  if (!row) throw new Error(`No comment row contains ${text}`);
  return row;
}

export async function pressRowButton(commentText, name) {
  fireEvent.press(getRow(commentText).getByRole("button", { name }));
  await advanceTime();
}

export async function chooseAction(commentText, actionName) {
  await pressRowButton(commentText, /^Actions for/);
  await pressButton(actionName);
}
