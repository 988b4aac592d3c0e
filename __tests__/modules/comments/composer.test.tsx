import { act, fireEvent, screen } from "@testing-library/react-native";

import { LIMITS } from "@/api/limits.generated";

import {
  chooseAction,
  createComment,
  getComposer,
  getRow,
  pressRowButton,
  renderThread,
  sendComment,
  typeComment,
} from "../../support/commentThread";
import { createSession, dev, maya } from "../../support/factories";
import { openIssueRow } from "../../support/issueScreens";
import { chooseFile } from "../../support/media";
import { createDeferredReply, httpError, networkError } from "../../support/mockServer";
import { advanceTime, restartApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

const CREATE_ROUTE = "POST /issues/:id/comments";

const listSentBodies = (server) => server.getRequests(CREATE_ROUTE).map(({ body }) => body);
const getSendButton = () => screen.getByRole("button", { name: "Send" });

const attachFile = () => chooseFile("Attach to comment");

async function reopenAfterRestart(device) {
  await restartApp(device);
  await openIssueRow("OPS-1");
}

describe("sending", () => {
  it("shows the comment and empties the composer before the server replies", async () => {
    const { server } = await renderThread();
    server.on(CREATE_ROUTE, () => createDeferredReply().promise);

    await sendComment("On it");

    expect(getRow("On it").getByText("Sending…")).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue("");
  });

  it("shows markup as typed", async () => {
    await renderThread();

    await sendComment("<b>x</b> & <script>");

    expect(getRow("<b>x</b> & <script>").getByText("now")).toBeOnTheScreen();
  });

  it("sends once for two taps within one render", async () => {
    const { server } = await renderThread();
    typeComment("On it");

    act(() => {
      fireEvent.press(getSendButton());
      fireEvent.press(getSendButton());
    });
    await advanceTime();

    expect(listSentBodies(server)).toHaveLength(1);
  });

  it("disables Send for white space", async () => {
    await renderThread();

    typeComment(" \n");

    expect(getSendButton()).toBeDisabled();
  });

  it("explains that a text is too long to send", async () => {
    await renderThread();

    typeComment("x".repeat(LIMITS.commentLength));

    expect(screen.getByText(/too long for one comment/)).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  it("disables Send while a file is uploading", async () => {
    const { server } = await renderThread();
    typeComment("Trace attached");

    server.on("POST /attachments", () => createDeferredReply().promise);
    await attachFile();

    expect(getSendButton()).toBeDisabled();
  });

  it("adds a reply to a reply under the same parent", async () => {
    const reply = createComment(2, { parentCommentId: "comment-1" });
    const { server } = await renderThread([createComment(1), reply]);

    await pressRowButton("Comment 2", /^Reply to/);
    expect(screen.getByText("Replying to Dev Kapoor")).toBeOnTheScreen();
    await sendComment("Agreed");

    expect(listSentBodies(server)).toMatchObject([{ parentCommentId: "comment-1" }]);
  });

  it("turns the follow toggle on", async () => {
    await renderThread();
    expect(screen.getByRole("switch", { name: "Follow" })).not.toBeChecked();

    await sendComment("On it");

    expect(screen.getByRole("switch", { name: "Follow" })).toBeChecked();
  });
});

describe("a failed send", () => {
  /** The server stores the comment, and the app receives `reply` in place of the record. */
  function loseResponse({ server, storeComment }, reply) {
    server.on(CREATE_ROUTE, (request) => {
      storeComment(request);
      server.on(CREATE_ROUTE, storeComment);
      return reply;
    });
  }

  it("is stored once when a retry follows a lost response", async () => {
    const device = await renderThread();
    loseResponse(device, httpError(502, "service_unavailable"));
    await sendComment("On it");

    await pressButton("Retry sending");

    expect(device.data.comments).toHaveLength(1);
    expect(screen.queryByText("Not sent")).toBeNull();
  });

  it("needs no retry once the server's list has the comment", async () => {
    const device = await renderThread();
    loseResponse(device, networkError());

    await sendComment("On it");
    await advanceTime(5000);

    expect(getRow("On it").queryByText("Not sent")).toBeNull();
    expect(listSentBodies(device.server)).toHaveLength(1);
  });

  it("saves text that was edited after a lost response", async () => {
    const device = await renderThread();
    loseResponse(device, httpError(502, "service_unavailable"));
    await sendComment("On ti");

    await chooseAction("On ti", "Edit");
    typeComment("On it");
    await pressButton("Save comment");

    expect(device.data.comments).toMatchObject([{ bodyHtml: "<p>On it</p>" }]);
  });

  it("keeps its id, text and file when the app ends during the request", async () => {
    const device = await renderThread();
    device.server.on(CREATE_ROUTE, () => createDeferredReply().promise);
    await attachFile();
    await sendComment("Trace attached");

    device.server.on(CREATE_ROUTE, device.storeComment);
    await reopenAfterRestart(device);
    await pressButton("Retry sending");

    const [firstBody, secondBody] = listSentBodies(device.server);
    expect(firstBody).toMatchObject({
      bodyHtml: "<p>Trace attached</p>",
      attachmentIds: [expect.any(String)],
    });
    expect(secondBody).toEqual(firstBody);
  });

  it("is discarded after confirming", async () => {
    const { server } = await renderThread();
    server.on(CREATE_ROUTE, () => httpError(500, "internal_error"));
    await sendComment("On it");

    await chooseAction("On it", "Discard");
    await pressButton("Discard");

    expect(screen.getByText("No comments yet")).toBeOnTheScreen();
  });

  it("is reported in a toast when the user has left the issue", async () => {
    const { server } = await renderThread();
    const reply = createDeferredReply();
    server.on(CREATE_ROUTE, () => reply.promise);
    await sendComment("On it");
    await pressButton("Back");

    reply.resolve(httpError(500, "internal_error"));
    await advanceTime();

    expect(screen.getByText("Your comment on OPS-1 wasn’t sent.")).toBeOnTheScreen();
  });
});

describe("mentions", () => {
  it("narrows the project's members as a name is typed", async () => {
    await renderThread();
    typeComment("@");
    expect(screen.getAllByRole("button", { name: /^Mention/ })).toHaveLength(2);

    typeComment("@kap");

    expect(screen.getByRole("button", { name: /^Mention/ })).toHaveTextContent(/Dev Kapoor/);
  });

  it("keeps a mention's user id through an edit", async () => {
    const mention = `<span data-mention-id="${dev.id}">@Dev Kapoor</span>`;
    const { data } = await renderThread([
      createComment(1, { authorId: maya.id, bodyHtml: `<p>${mention} hi</p>` }),
    ]);

    await chooseAction("@Dev Kapoor", "Edit");
    typeComment("Oh, @Dev Kapoor hi");
    await pressButton("Save comment");

    expect(data.comments[0].bodyHtml).toBe(`<p>Oh, ${mention} hi</p>`);
  });
});

describe("drafts", () => {
  it("restores the text, mention, reply and file after a restart", async () => {
    const device = await renderThread([createComment(1)]);
    await pressButton(/^Reply to/);
    typeComment("@de");
    await pressButton(/^Mention Dev/);
    await attachFile();
    await pressButton("Back");

    await reopenAfterRestart(device);
    await pressButton("Send");

    expect(listSentBodies(device.server)).toMatchObject([
      {
        bodyHtml: `<p><span data-mention-id="${dev.id}">@Dev Kapoor</span></p>`,
        parentCommentId: "comment-1",
        attachmentIds: [expect.any(String)],
      },
    ]);
  });

  it("is not shown on another issue", async () => {
    await renderThread();
    typeComment("Half a thought");

    await pressButton("Back");
    await openIssueRow("OPS-2");

    expect(getComposer()).toHaveDisplayValue("");
  });

  it("is not shown to another account", async () => {
    const device = await renderThread();
    typeComment("Half a thought");

    device.data.user = dev;
    device.data.issues[0].assigneeId = dev.id;
    await device.adapters.tokenStorage.save(JSON.stringify(createSession(dev)));
    await reopenAfterRestart(device);

    expect(getComposer()).toHaveDisplayValue("");
  });

  it("stays empty after sending and restarting", async () => {
    const device = await renderThread();
    await sendComment("On it");

    await reopenAfterRestart(device);

    expect(getComposer()).toHaveDisplayValue("");
  });

  it("returns after an edit of another comment", async () => {
    await renderThread([createComment(1, { authorId: maya.id })]);
    typeComment("Half a thought");

    await chooseAction("Comment 1", "Edit");
    await pressButton("Cancel edit");

    expect(getComposer()).toHaveDisplayValue("Half a thought");
  });
});
