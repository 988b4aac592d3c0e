import { screen } from "@testing-library/react-native";

import { signOut, submitSignInForm } from "../../support/accountScreens";
import {
  chooseAction,
  createComment,
  renderThread,
  sendComment,
  typeComment,
} from "../../support/commentThread";
import { createAttachment, createSession, dev, maya } from "../../support/factories";
import { openIssueRow } from "../../support/issueScreens";
import { chooseFile, getUploadField } from "../../support/media";
import { createDeferredReply, httpError } from "../../support/mockServer";
import { advanceTime } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

const CREATE_ROUTE = "POST /issues/:id/comments";

/** Starts uploading notes.pdf, and returns the function that lets the server answer. */
async function startUpload({ server }) {
  const reply = createDeferredReply();
  server.on("POST /attachments", async (request) => {
    await reply.promise;
    return createAttachment(getUploadField(request, "id"), { fileName: "notes.pdf" });
  });
  await chooseFile("Attach to comment");
  return () => {
    reply.resolve();
    return advanceTime();
  };
}

it("saves an edit that is made while a retry is running", async () => {
  const { server, data, storeComment } = await renderThread();
  server.on(CREATE_ROUTE, () => httpError(500, "internal_error"));
  await sendComment("On ti");
  await chooseAction("On ti", "Edit");
  const reply = createDeferredReply();
  server.on(CREATE_ROUTE, (request) => reply.promise.then(() => storeComment(request)));
  await pressButton("Retry sending");

  typeComment("On it");
  await pressButton("Save comment");
  reply.resolve();
  await advanceTime();

  expect(data.comments).toMatchObject([{ bodyHtml: "<p>On it</p>" }]);
});

it("reports no failure for a comment that a refetch has confirmed", async () => {
  const { server, storeComment } = await renderThread();
  const reply = createDeferredReply();
  server.on(CREATE_ROUTE, (request) => {
    storeComment(request);
    return reply.promise;
  });
  await sendComment("On it");
  await pressButton("Back");

  await openIssueRow("OPS-1");
  await pressButton("Back");
  reply.resolve(httpError(502, "service_unavailable"));
  await advanceTime();

  expect(screen.queryByText(/wasn’t sent/)).toBeNull();
});

describe("a file that is still uploading when the composer leaves its edit", () => {
  async function leaveEditDuringUpload() {
    const device = await renderThread([createComment(1, { authorId: maya.id })]);
    await chooseAction("Comment 1", "Edit");
    const finishUpload = await startUpload(device);
    await pressButton(/^Reply to/);
    await finishUpload();
  }

  it("does not join the reply", async () => {
    await leaveEditDuringUpload();

    expect(screen.queryByText("notes.pdf")).toBeNull();
  });

  it("is there when the edit is opened again", async () => {
    await leaveEditDuringUpload();

    await chooseAction("Comment 1", "Edit");

    expect(screen.getByText("notes.pdf")).toBeOnTheScreen();
  });
});

it("keeps a late upload out of the draft of the account that signed in meanwhile", async () => {
  const device = await renderThread();
  const finishUpload = await startUpload(device);
  await pressButton("Back");
  await signOut();
  device.data.user = dev;
  device.data.issues[0].assigneeId = dev.id;
  device.server.on("POST /auth/login", () => createSession(dev));
  await submitSignInForm(dev.username);

  await finishUpload();
  await openIssueRow("OPS-1");

  expect(screen.queryByText("notes.pdf")).toBeNull();
});
