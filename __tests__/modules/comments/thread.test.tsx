import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { createThreadItems } from "@/modules/comments/threadItems";

import {
  createComment,
  createThreadDevice,
  getComposer,
  getRow,
  launchThread,
  renderThread,
} from "../../support/commentThread";
import { openIssueRow } from "../../support/issueScreens";
import { createDeferredReply, httpError } from "../../support/mockServer";
import { advanceTime, restartApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

const LIST_ROUTE = "GET /issues/:id/comments";
const DELETED = { deleted: true, bodyHtml: "" };

async function emitCommentEvent({ realtime }, name, commentId, issueId = "issue-1") {
  act(() => realtime.emit({ name, payload: { issueId, commentId } }));
  await advanceTime();
}

describe("createThreadItems", () => {
  const describeItems = (comments) =>
    createThreadItems(comments)
      .slice(1)
      .map(({ type, comment, isReply }) => `${isReply ? "reply" : type} ${comment.id}`);

  it("puts a late reply under its parent", () => {
    const comments = [
      createComment(1),
      createComment(2),
      createComment(3, { parentCommentId: "comment-1" }),
    ];

    expect(describeItems(comments)).toEqual([
      "comment comment-1",
      "reply comment-3",
      "comment comment-2",
    ]);
  });

  it("drops a placeholder with its last reply", () => {
    const reply = createComment(2, { parentCommentId: "comment-1", ...DELETED });

    expect(describeItems([createComment(1, DELETED), reply])).toEqual([]);
  });

  it("shows a reply whose parent has not arrived", () => {
    expect(describeItems([createComment(2, { parentCommentId: "comment-1" })])).toEqual([
      "comment comment-2",
    ]);
  });
});

describe("states", () => {
  it("shows a skeleton until the comments arrive", async () => {
    const device = await createThreadDevice();
    const reply = createDeferredReply();
    device.server.on(LIST_ROUTE, () => reply.promise);
    await launchThread(device);
    expect(screen.getByRole("progressbar", { name: "Loading comments" })).toBeOnTheScreen();

    reply.resolve({ items: [], nextCursor: null });
    await advanceTime();

    expect(screen.getByText("No comments yet")).toBeOnTheScreen();
  });

  it("offers another attempt when the comments fail to load", async () => {
    const device = await createThreadDevice();
    device.server.on(LIST_ROUTE, () => httpError(500, "internal_error"));
    await launchThread(device);
    await advanceTime(5000);
    expect(screen.getByText("Couldn’t load comments")).toBeOnTheScreen();

    device.server.on(LIST_ROUTE, () => ({ items: [createComment(1)], nextCursor: null }));
    await pressButton("Retry");

    expect(screen.getByText("Comment 1")).toBeOnTheScreen();
  });

  it("shows cached comments and disables the composer after an offline restart", async () => {
    const device = await renderThread([createComment(1)]);

    device.server.isOffline = true;
    await restartApp(device);
    await openIssueRow("OPS-1");

    expect(screen.getByText("Comment 1")).toBeOnTheScreen();
    expect(getComposer()).toHaveProp("readOnly", true);
    expect(screen.getByRole("button", { name: "Attach to comment" })).toBeDisabled();
  });

  it("refetches the comments on a pull", async () => {
    const { data } = await renderThread();
    data.comments.push(createComment(1));

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), "refresh");
    await advanceTime();

    expect(screen.getByText("Comment 1")).toBeOnTheScreen();
  });

  it("loads 1,000 comments in pages and mounts a bounded number of rows", async () => {
    const comments = Array.from({ length: 1000 }, (_value, index) => createComment(index));
    const device = await createThreadDevice();
    device.server.on(LIST_ROUTE, ({ query }) =>
      query.cursor
        ? { items: comments.slice(500), nextCursor: null }
        : { items: comments.slice(0, 500), nextCursor: "500" },
    );
    await launchThread(device);
    expect(screen.getByText("1000")).toBeOnTheScreen();

    const nativeEvent = {
      contentOffset: { x: 0, y: 30_000 },
      contentSize: { width: 390, height: 60_000 },
      layoutMeasurement: { width: 390, height: 844 },
    };
    fireEvent.scroll(screen.getByTestId("comment-thread"), { nativeEvent });
    await advanceTime();

    expect(screen.queryByText("Comment 0")).toBeNull();
    expect(screen.getAllByTestId("comment").length).toBeLessThan(50);
  });
});

describe("live updates", () => {
  it("adds a teammate's comment by fetching only that comment", async () => {
    const device = await renderThread([createComment(1)]);
    const listRequestCount = device.server.getRequests(LIST_ROUTE).length;
    device.data.comments.push(createComment(2));

    await emitCommentEvent(device, "comment:created", "comment-2");

    expect(screen.getByText("Comment 2")).toBeOnTheScreen();
    expect(device.server.getRequests(LIST_ROUTE)).toHaveLength(listRequestCount);
  });

  it("replaces an edited comment and marks it", async () => {
    const device = await renderThread([createComment(1)]);
    device.data.comments = [
      createComment(1, { bodyHtml: "<p>Fixed</p>", editedAt: "2026-01-03T00:00:00.000Z" }),
    ];

    await emitCommentEvent(device, "comment:updated", "comment-1");

    expect(getRow("Fixed").getByText(/edited/)).toBeOnTheScreen();
  });

  it("removes a comment that the server no longer serves", async () => {
    const device = await renderThread([createComment(1)]);
    device.data.comments = [];

    await emitCommentEvent(device, "comment:updated", "comment-1");

    expect(screen.getByText("No comments yet")).toBeOnTheScreen();
  });

  it("keeps a comment that arrived while an older list was loading", async () => {
    const device = await createThreadDevice([createComment(1)]);
    const reply = createDeferredReply();
    device.server.on(LIST_ROUTE, () => reply.promise);
    await launchThread(device);

    await emitCommentEvent(device, "comment:created", "comment-1");
    device.server.on(LIST_ROUTE, () => createDeferredReply().promise);
    reply.resolve({ items: [], nextCursor: null });
    await advanceTime();

    expect(screen.getByText("Comment 1")).toBeOnTheScreen();
  });

  it("fetches nothing for an issue whose comments are not loaded", async () => {
    const device = await renderThread();

    await emitCommentEvent(device, "comment:created", "comment-9", "issue-9");

    expect(device.server.getRequests("GET /comments/:id")).toEqual([]);
  });
});
