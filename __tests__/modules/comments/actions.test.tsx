import { fireEvent, screen } from "@testing-library/react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import {
  chooseAction,
  createComment,
  getComposer,
  getRow,
  renderThread,
  typeComment,
} from "../../support/commentThread";
import { dev, maya } from "../../support/factories";
import { createDeferredReply, httpError } from "../../support/mockServer";
import { advanceTime } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

const ADD_REACTION_ROUTE = "PUT /comments/:id/reactions/:emoji";

const createOwnComment = () => createComment(1, { authorId: maya.id });
const createReactedComment = (userIds) =>
  createComment(1, { reactions: [{ emoji: "👀", userIds }] });

describe("reactions", () => {
  it("counts and marks my reaction before the server replies", async () => {
    const { server } = await renderThread([createReactedComment([dev.id])]);
    const reply = createDeferredReply();
    server.on(ADD_REACTION_ROUTE, () => reply.promise);

    await pressButton("👀 1 reaction");

    expect(screen.getByRole("button", { name: "👀 2 reactions, including yours" })).toBeSelected();
  });

  it("removes my reaction on a second tap", async () => {
    const { data } = await renderThread([createReactedComment([maya.id])]);

    await pressButton(/^👀/);

    expect(screen.queryByText("👀")).toBeNull();
    expect(data.comments[0].reactions).toEqual([]);
  });

  it("keeps the second of two quick reactions when the first is rejected", async () => {
    const { server } = await renderThread([createComment(1)]);
    const reply = createDeferredReply();
    server.on(`PUT /comments/:id/reactions/${encodeURIComponent("👍")}`, () => reply.promise);
    await chooseAction("Comment 1", "React with 👍");
    await pressButton("Add reaction");
    await pressButton("React with 🚀");

    reply.resolve(httpError(500, "internal_error"));
    await advanceTime();

    expect(getRow("Comment 1").queryByText("👍")).toBeNull();
    expect(getRow("Comment 1").getByText("🚀")).toBeOnTheScreen();
    expect(screen.getByText(/Your reaction wasn’t saved/)).toBeOnTheScreen();
  });

  it("lists who reacted on a long press", async () => {
    await renderThread([createReactedComment([dev.id, maya.id])]);

    fireEvent(screen.getByRole("button", { name: /^👀/ }), "longPress");
    await advanceTime();

    expect(screen.getByLabelText("Dev Kapoor: 👀")).toBeOnTheScreen();
    expect(screen.getByLabelText("Maya Okafor (you): 👀")).toBeOnTheScreen();
  });
});

describe("editing", () => {
  it("offers Edit and Delete only to the author", async () => {
    await renderThread([createComment(1)]);

    await pressButton(/^Actions for/);

    expect(screen.getByRole("button", { name: "Copy text" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(Edit|Delete)$/ })).toBeNull();
  });

  it("sends nothing when the text is unchanged", async () => {
    const { server } = await renderThread([createOwnComment()]);

    await chooseAction("Comment 1", "Edit");
    await pressButton("Save comment");

    expect(server.getRequests("PATCH /comments/:id")).toEqual([]);
    expect(getComposer()).toHaveDisplayValue("");
  });

  it("asks before it discards changed text", async () => {
    await renderThread([createOwnComment()]);
    await chooseAction("Comment 1", "Edit");
    typeComment("Changed");

    await pressButton("Cancel edit");
    await pressButton("Keep editing");

    expect(getComposer()).toHaveDisplayValue("Changed");
  });

  it("keeps a rejected edit for a retry", async () => {
    const { server } = await renderThread([createOwnComment()]);
    server.on("PATCH /comments/:id", () => httpError(500, "internal_error"));
    await chooseAction("Comment 1", "Edit");

    typeComment("Changed");
    await pressButton("Save comment");

    expect(getRow("Changed").getByText("Edit not saved")).toBeOnTheScreen();
  });
});

describe("deleting", () => {
  it("sends nothing until it is confirmed", async () => {
    const { server } = await renderThread([createOwnComment()]);

    await chooseAction("Comment 1", "Delete");
    await pressButton("Cancel");

    expect(server.getRequests("DELETE /comments/:id")).toEqual([]);
  });

  it("leaves a placeholder above the replies", async () => {
    await renderThread([createOwnComment(), createComment(2, { parentCommentId: "comment-1" })]);

    await chooseAction("Comment 1", "Delete");
    await pressButton("Delete");

    expect(screen.queryByText("Comment 1")).toBeNull();
    expect(screen.getByText("Comment deleted")).toBeOnTheScreen();
    expect(screen.getByText("Comment 2")).toBeOnTheScreen();
  });

  it("restores the comment with a toast when the server rejects it", async () => {
    const { server } = await renderThread([createOwnComment()]);
    server.on("DELETE /comments/:id", () => httpError(500, "internal_error"));

    await chooseAction("Comment 1", "Delete");
    await pressButton("Delete");

    expect(screen.getByText("Comment 1")).toBeOnTheScreen();
    expect(screen.getByText(/Your comment wasn’t deleted/)).toBeOnTheScreen();
  });
});

it("reopens the keyboard for a reply when the composer still has the focus", async () => {
  await renderThread([createComment(1)]);
  jest.mocked(getComposer().parent.instance.isFocused).mockReturnValueOnce(true);

  await pressButton(/^Reply to/);

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith("current");
});
