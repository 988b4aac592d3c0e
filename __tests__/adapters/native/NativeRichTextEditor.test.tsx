import { RichText } from "@10play/tentap-editor";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { loadEditorPage, openIssueWith } from "../../support/media";
import { pressButton } from "../../support/userActions";

async function openEditor() {
  await openIssueWith();
  await pressButton("Add description");
  return (await loadEditorPage()).webView;
}

it("leaves tentap's bridge connected", async () => {
  const webView = await openEditor();

  await pressButton("Bold");

  expect(webView.postMessage).toHaveBeenCalledWith(expect.stringContaining("toggle-bold"));
});

it("has tentap avoid the keyboard on Android, and leaves that to the screen on iOS", async () => {
  await openEditor();

  expect(screen.UNSAFE_getByType(RichText).props.editor.avoidIosKeyboard).toBe(
    Platform.OS === "android",
  );
});

it("turns off base64 images", async () => {
  const { props } = await openEditor();

  expect(props.injectedJavaScriptBeforeContentLoaded).toContain('"allowBase64":false');
});

it("admits images from the server only", async () => {
  const { props } = await openEditor();

  expect(props.source.html.slice(0, 200)).toContain('content="img-src https://tessera.test"');
});

it.each([
  ["about:blank", true],
  ["https://example.com", false],
])("answers a navigation to %s with %s", async (url, isExpected) => {
  const { props } = await openEditor();

  expect(props.onShouldStartLoadWithRequest({ url })).toBe(isExpected);
});

it("decides on every scheme itself, since the web view opens unlisted ones in another app", async () => {
  const { props } = await openEditor();

  expect(props.originWhitelist).toEqual(["*"]);
});
