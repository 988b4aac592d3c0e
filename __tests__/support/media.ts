import { act, fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { createAttachment, createIssue } from "./factories";
import { httpError } from "./mockServer";
import { advanceTime, createTestDevice, launchApp } from "./renderApp";
import { pressButton } from "./userActions";

export const EXPIRED = { urlExpiresAt: "2020-01-01T00:00:00.000Z" };

export function createFileAttachment(id, fields = {}) {
  const file = { fileName: `${id}.pdf`, mimeType: "application/pdf", thumbnailUrl: null };
  return createAttachment(id, { ...file, kind: "file", width: null, height: null, ...fields });
}

export function getUploadField(request, name) {
  return request.body.get(name);
}

/** Opens OPS-1 on a server that also stores uploads and signs URLs afresh, ending in "?fresh". */
export async function openIssueWith(fields = {}) {
  const issue = createIssue(1, fields);
  const device = await createTestDevice({ issues: [issue] });
  device.server.on("POST /attachments", (request) =>
    createFileAttachment(getUploadField(request, "id"), { fileName: "notes.pdf" }),
  );
  device.server.on("DELETE /attachments/:id", () => "");
  device.server.on("GET /attachments/:id", ({ params: { id } }) => {
    const attachment = issue.attachments.find((other) => other.id === id);
    if (!attachment) return httpError(404, "not_found");
    const url = `/attachments/${id}/content?fresh`;
    return {
      ...attachment,
      url,
      thumbnailUrl: url,
      urlExpiresAt: createAttachment(id).urlExpiresAt,
    };
  });
  await launchApp(device);
  await pressButton(/^OPS-1, /);
  return { ...device, issue };
}

export async function chooseFile(buttonName, fields = {}) {
  const asset = { uri: "file:///notes.pdf", name: "notes.pdf", size: 2048, ...fields };
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [asset] });
  await pressButton(buttonName);
  await pressButton("Choose file");
}

export function getImageSources() {
  const images = screen.queryAllByTestId("attachment-image", { includeHiddenElements: true });
  return images.map((image) => image.props.source[0]);
}

/** Plays the part of the page in the editor's WebView, which holds `html`. */
export async function loadEditorPage() {
  const element = screen.getByTestId("rich-text-editor");
  const webView = element.parent.instance;
  const script = element.props.injectedJavaScriptBeforeContentLoaded;
  const sendToApp = (type, payload) =>
    webView.props.onMessage({ nativeEvent: { data: JSON.stringify({ type, payload }) } });

  const page = {
    webView,
    html: JSON.parse(/initialContent = (".*?");/.exec(script)?.[1] ?? '""'),
    async setHtml(html) {
      page.html = html;
      act(() => sendToApp("content-update"));
      await advanceTime(0);
    },
  };
  webView.postMessage.mockImplementation((message) => {
    const { type, payload } = JSON.parse(message).payload;
    if (type === "get-html") sendToApp("send-html-back", { ...payload, content: page.html });
  });

  fireEvent(element, "message", {
    nativeEvent: { data: JSON.stringify({ type: "editor-ready" }) },
  });
  await advanceTime(300);
  return page;
}
