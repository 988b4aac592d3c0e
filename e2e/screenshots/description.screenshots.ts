import { DEMO_LOGINS } from "../../dev/sample-data/logins";
import { getSampleId } from "../../dev/sample-data/sample-id";
import {
  attachFiles,
  createImageFile,
  createRichDescription,
  openEditor,
  UPLOAD_URL_PATTERN,
} from "../support/attachments";
import { captureScreen } from "../support/capture-screen";
import { test } from "../support/fixtures";
import { signIn } from "../support/session";

const ISSUE_PATH = `/issues/${getSampleId("issue", "OPS-37")}`;

test("rich text", async ({ page, createApi }) => {
  const api = await createApi(DEMO_LOGINS.maya);
  await signIn(page, DEMO_LOGINS.maya, "OPS-37");
  await page.getByRole("link", { name: "queue handbook" }).waitFor();
  await captureScreen(page, "description-view");

  const descriptionHtml = createRichDescription(
    getSampleId("attachment", "removed.png"),
    getSampleId("attachment", "rollout-plan.pdf"),
  );
  await api.patch(ISSUE_PATH, { descriptionHtml });
  await page.getByRole("link", { name: "linked code" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "description-all-markup");

  await api.patch(ISSUE_PATH, { descriptionHtml: "" });
  await page.getByText("No description").scrollIntoViewIfNeeded();
  await captureScreen(page, "description-empty");
  await openEditor(page);
  await captureScreen(page, "description-editor-empty");
});

test("editor", async ({ page, createApi, network }) => {
  const api = await createApi(DEMO_LOGINS.dev);
  const tapButton = (name: string) => page.getByRole("button", { name, exact: true }).last().tap();
  await signIn(page, DEMO_LOGINS.maya, "OPS-37");
  await openEditor(page);
  await page.keyboard.type(" Start with staging.");
  await tapButton("Bold");
  await captureScreen(page, "description-editor");

  await tapButton("Link");
  await page.getByRole("textbox", { name: "Address" }).fill("the handbook");
  await tapButton("Add link");
  await captureScreen(page, "description-link");
  await page.getByRole("textbox", { name: "Address" }).fill("example.com");
  await tapButton("Add link");

  await tapButton("Cancel");
  await captureScreen(page, "description-leave");
  await tapButton("Keep draft");
  await captureScreen(page, "description-draft");
  await openEditor(page);
  await page.route(UPLOAD_URL_PATTERN, () => {});
  await attachFiles(page, "Insert image", "Photo library", [
    await createImageFile(page, api, "timeouts.png"),
  ]);
  await captureScreen(page, "description-editor-upload");
  await tapButton("Cancel timeouts.png");

  await api.patch(ISSUE_PATH, {
    descriptionHtml: "<p>On hold until the <strong>queue upgrade</strong>.</p>",
  });
  await tapButton("View");
  await captureScreen(page, "description-their-version");
  await tapButton("Keep editing mine");

  network.disconnect();
  await page.getByText("Offline", { exact: true }).last().waitFor();
  await captureScreen(page, "description-editor-offline");
  network.reconnect();

  await page.route(`**${ISSUE_PATH}`, (route) => route.fulfill({ status: 503 }));
  await tapButton("Save");
  await page.getByText("Couldn’t save").waitFor();
  await captureScreen(page, "description-editor-error");
});
