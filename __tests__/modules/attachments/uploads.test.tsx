import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { REQUEST_TIMEOUT_MS } from "@/api/httpClient";
import { LIMITS } from "@/api/limits.generated";

import { createAttachment, createIssue, dev } from "../../support/factories";
import {
  chooseFile,
  createFileAttachment,
  getUploadField,
  openIssueWith,
} from "../../support/media";
import { createDeferredReply, httpError } from "../../support/mockServer";
import { advanceTime, renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

const ROUTE = "POST /attachments";

async function startUpload() {
  const { server } = await openIssueWith();
  const reply = createDeferredReply();
  server.on(ROUTE, () => reply.promise);
  await chooseFile("Add attachment");
  const [request] = server.getRequests(ROUTE);
  return { server, reply, request };
}

it("attaches a picked file to the issue", async () => {
  const { server, issue } = await openIssueWith();

  await chooseFile("Add attachment");

  expect(getUploadField(server.getRequests(ROUTE)[0], "issueId")).toBe(issue.id);
  expect(screen.getByRole("button", { name: "Open notes.pdf, 2 KB" })).toBeOnTheScreen();
});

it("shows the progress of an upload", async () => {
  const { request } = await startUpload();

  act(() => request.config.onUploadProgress({ progress: 0.64 }));

  expect(screen.getByRole("progressbar", { name: "Uploading notes.pdf" })).toHaveAccessibilityValue(
    { now: 64 },
  );
});

it("gives an upload a longer timeout than other requests", async () => {
  const { request } = await startUpload();

  expect(request.config.timeout).toBeGreaterThan(REQUEST_TIMEOUT_MS * 10);
});

it("aborts a cancelled upload", async () => {
  const { request } = await startUpload();

  await pressButton("Cancel notes.pdf");

  expect(request.config.signal.aborted).toBe(true);
  expect(screen.queryByText("notes.pdf")).toBeNull();
});

it("deletes an upload that is cancelled after its last byte", async () => {
  const { server, request } = await startUpload();
  act(() => request.config.onUploadProgress({ progress: 1 }));

  await pressButton("Cancel notes.pdf");

  expect(server.getRequests(`DELETE /attachments/${getUploadField(request, "id")}`)).toHaveLength(
    1,
  );
});

it("retries a failed upload under the same id", async () => {
  const { server, reply, request } = await startUpload();
  reply.resolve(httpError(500, "storage_failed"));
  await advanceTime(0);

  await pressButton("Retry notes.pdf");

  expect(getUploadField(server.getRequests(ROUTE)[1], "id")).toBe(getUploadField(request, "id"));
});

it("reports an upload that fails after its screen has closed", async () => {
  const { reply } = await startUpload();
  await pressButton("Back");

  reply.resolve(httpError(500, "storage_failed"));
  await advanceTime(0);

  expect(screen.getByText(/^Couldn’t upload notes\.pdf\./)).toBeOnTheScreen();
});

it.each([
  [{ size: LIMITS.attachmentBytes + 1 }, "Files can be up to 25 MB."],
  [{ name: "setup.exe" }, "You can attach images, videos, PDFs, office documents and text."],
])("refuses %j without uploading it", async (fields, expectedMessage) => {
  const { server } = await openIssueWith();

  await chooseFile("Add attachment", fields);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(server.getRequests(ROUTE)).toEqual([]);
});

it.each([
  { size: LIMITS.attachmentBytes },
  { size: undefined },
  { name: "IMG_0001.HEIC" },
  { name: "Scan" },
])("uploads %j", async (fields) => {
  const { server } = await openIssueWith();

  await chooseFile("Add attachment", fields);

  expect(server.getRequests(ROUTE)).toHaveLength(1);
});

it("explains a denied permission and links to the system's settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  const pickFiles = async () => ({ status: "denied" });
  await renderApp({ issues: [createIssue(1)], adapters: { pickFiles } });
  await pressButton(/^OPS-1, /);
  await pressButton("Add attachment");
  await pressButton("Take photo");
  expect(screen.getByText("Allow access to the camera")).toBeOnTheScreen();

  await pressButton("Open Settings");

  expect(openSettings).toHaveBeenCalled();
});

describe("removal", () => {
  async function removeFile(reply) {
    const { server } = await openIssueWith({ attachments: [createFileAttachment("plan")] });
    server.on("DELETE /attachments/plan", () => reply);
    await pressButton("Remove plan.pdf");
    await pressButton("Remove");
  }

  it("hides the attachment before the server answers", async () => {
    await removeFile(createDeferredReply().promise);

    expect(screen.queryByRole("button", { name: /^Open plan\.pdf/ })).toBeNull();
  });

  it("restores the attachment if the server fails", async () => {
    await removeFile(httpError(500, "internal_error"));

    expect(screen.getByRole("button", { name: /^Open plan\.pdf/ })).toBeOnTheScreen();
    expect(screen.getByText(/^Couldn’t remove plan\.pdf\./)).toBeOnTheScreen();
  });

  it("is not offered for a teammate's upload", async () => {
    const fields = { uploadedBy: dev.id };
    await openIssueWith({
      attachments: [createFileAttachment("plan", fields), createAttachment("chart", fields)],
    });

    await pressButton("View chart.png");

    expect(
      screen.queryAllByRole("button", { name: /^Remove/, includeHiddenElements: true }),
    ).toEqual([]);
  });
});
