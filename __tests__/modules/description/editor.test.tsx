import { fireEvent, screen } from "@testing-library/react-native";

import { LIMITS } from "@/api/limits.generated";

import { createAttachment, createSession } from "../../support/factories";
import { editRemotely, getPatchBodies } from "../../support/issueScreens";
import { chooseFile, EXPIRED, loadEditorPage, openIssueWith } from "../../support/media";
import { createDeferredReply, httpError } from "../../support/mockServer";
import { advanceTime, restartApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

const ROUTE = "PATCH /issues/:id";
const ORIGINAL = "<p>Original</p>";
const MINE = "<p>Mine</p>";

async function openEditor() {
  await pressButton("Edit description");
  return loadEditorPage();
}

async function startEditing(fields = {}) {
  const device = await openIssueWith({ descriptionHtml: ORIGINAL, ...fields });
  return { ...device, page: await openEditor() };
}

async function typeDraft() {
  const device = await startEditing();
  await device.page.setHtml(MINE);
  return device;
}

function changeOnServer(device, fields) {
  return editRemotely(device, device.issue.id, fields);
}

const queryEditor = () => screen.queryByTestId("rich-text-editor");

describe("saving", () => {
  it("sends only the description and closes", async () => {
    const { server } = await typeDraft();

    await pressButton("Save");

    expect(getPatchBodies({ server })).toEqual([{ descriptionHtml: MINE }]);
    expect(queryEditor()).toBeNull();
  });

  it("writes nothing if the changes were undone", async () => {
    const { server, page } = await typeDraft();
    await page.setHtml(ORIGINAL);

    await pressButton("Save");

    expect(getPatchBodies({ server })).toEqual([]);
  });

  it("keeps the text for another attempt when the server fails", async () => {
    const { server } = await typeDraft();
    server.on(ROUTE, () => httpError(500, "internal_error"));
    await pressButton("Save");
    expect(screen.getByText("Couldn’t save. Your text is kept.")).toBeOnTheScreen();

    await pressButton("Save");

    expect(getPatchBodies({ server })).toEqual([
      { descriptionHtml: MINE },
      { descriptionHtml: MINE },
    ]);
  });

  it("sends the last known text if the page stops answering", async () => {
    const { server, page } = await typeDraft();
    page.webView.postMessage.mockReset();

    await pressButton("Save");
    await advanceTime(2000);

    expect(getPatchBodies({ server })).toEqual([{ descriptionHtml: MINE }]);
  });

  it("refuses text past the limit without a request", async () => {
    const { server, page } = await startEditing();
    await page.setHtml(`<p>${"a".repeat(LIMITS.descriptionLength)}</p>`);

    await pressButton("Save");

    expect(screen.getByText(/^That’s too long to save/)).toBeOnTheScreen();
    expect(getPatchBodies({ server })).toEqual([]);
  });

  it("is disabled while a file uploads", async () => {
    const { server } = await startEditing();
    server.on("POST /attachments", () => createDeferredReply().promise);

    await chooseFile("Insert file");

    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });
});

describe("drafts", () => {
  it("closes without a question when nothing changed", async () => {
    await startEditing();

    await pressButton("Cancel");

    expect(queryEditor()).toBeNull();
  });

  it.each([
    ["Keep draft", MINE],
    ["Discard", ORIGINAL],
  ])("after Cancel and %s, reopens with %s", async (choice, expectedHtml) => {
    await typeDraft();
    await pressButton("Cancel");

    await pressButton(choice);

    expect((await openEditor()).html).toBe(expectedHtml);
  });

  it("warns that a draft does not include a file that is still uploading", async () => {
    const { server } = await typeDraft();
    server.on("POST /attachments", () => createDeferredReply().promise);
    await chooseFile("Insert file");

    await pressButton("Cancel");

    expect(
      screen.getByText(/Files that haven’t finished uploading won’t be kept/),
    ).toBeOnTheScreen();
  });

  it("restores the draft after a restart", async () => {
    await restartApp(await typeDraft());
    await pressButton(/^OPS-1, /);

    expect((await openEditor()).html).toBe(MINE);
  });

  it("restores the editor and its draft after an expired session", async () => {
    const { server } = await typeDraft();
    server.on(ROUTE, () => httpError(401, "unauthorized"));
    server.on("POST /auth/refresh", () => httpError(401, "unauthorized"));
    server.on("POST /auth/login", () => createSession());
    await pressButton("Save");

    fireEvent.changeText(screen.getByLabelText("Password"), "tessera-demo");
    await pressButton("Sign in");
    await advanceTime();

    expect((await loadEditorPage()).html).toBe(MINE);
  });

  it.each(["contentProcessDidTerminate", "renderProcessGone"])(
    "reloads the page with the typed text after %s",
    async (eventName) => {
      const { page } = await typeDraft();

      fireEvent(queryEditor(), eventName);

      const reloadedPage = await loadEditorPage();
      expect(reloadedPage.webView === page.webView).toBe(false);
      expect(reloadedPage.html).toBe(MINE);
    },
  );
});

describe("changes by someone else", () => {
  it("warns when the description changes", async () => {
    await changeOnServer(await typeDraft(), { descriptionHtml: "<p>Theirs</p>" });

    expect(screen.getByText("Changed by someone else")).toBeOnTheScreen();
  });

  it("does not warn when another field changes", async () => {
    await changeOnServer(await typeDraft(), { title: "Renamed" });

    expect(screen.queryByText("Changed by someone else")).toBeNull();
  });

  it("lets the last write win", async () => {
    const device = await typeDraft();
    await changeOnServer(device, { descriptionHtml: "<p>Theirs</p>" });

    await pressButton("Save");

    expect(device.issue.descriptionHtml).toBe(MINE);
  });

  it("can continue from their version", async () => {
    await changeOnServer(await typeDraft(), { descriptionHtml: "<p>Theirs</p>" });
    await pressButton("View");

    await pressButton("Use their version");

    expect((await loadEditorPage()).html).toBe("<p>Theirs</p>");
    expect(screen.queryByText("Changed by someone else")).toBeNull();
  });
});

it("gives the editor a fresh URL for an image whose URL has expired", async () => {
  const { page } = await startEditing({
    descriptionHtml: '<img src="/attachments/chart" />',
    attachments: [createAttachment("chart", EXPIRED)],
  });

  expect(page.html).toBe('<img src="https://tessera.test/attachments/chart/content?fresh" />');
});
