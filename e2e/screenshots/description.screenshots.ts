import { DEMO_LOGINS } from "../../dev/sample-data/logins";
import { getSampleId } from "../../dev/sample-data/sample-id";
import { attachFiles, createImageFile, UPLOAD_URL } from "../support/attachments";
import { captureScreen } from "../support/capture-screen";
import { getButton, getOfflineBanner, tapButton } from "../support/controls";
import { createRichDescription, openEditor } from "../support/description";
import { expect, test } from "../support/fixtures";
import { failRequests, getIssuePath, stallRequests } from "../support/requests";
import { signIn } from "../support/session";

const ISSUE_PATH = getIssuePath("OPS-37");

test("rich text", async ({ page, createApi }) => {
  const api = await createApi(DEMO_LOGINS.maya);
  const heading = page.getByRole("heading", { name: "Description" });
  await signIn(page, DEMO_LOGINS.maya, "OPS-37");
  await expect(page.getByRole("link", { name: "queue handbook" })).toBeVisible();
  await captureScreen(page, "description-view", heading);

  const descriptionHtml = createRichDescription(
    getSampleId("attachment", "removed.png"),
    getSampleId("attachment", "rollout-plan.pdf"),
  );
  await api.patch(ISSUE_PATH, { descriptionHtml });
  await expect(page.getByRole("link", { name: "linked code" })).toBeVisible();
  await captureScreen(page, "description-all-markup", heading);

  await api.patch(ISSUE_PATH, { descriptionHtml: "" });
  await expect(getButton(page, "Add description")).toBeVisible();
  await captureScreen(page, "description-empty");
  await openEditor(page);
  await captureScreen(page, "description-editor-empty");
});

test("editor", async ({ page, createApi, network }) => {
  const api = await createApi(DEMO_LOGINS.dev);
  await signIn(page, DEMO_LOGINS.maya, "OPS-37");
  await openEditor(page);
  await page.keyboard.type(" Start with staging.");
  await tapButton(page, "Bold");
  await captureScreen(page, "description-editor");

  await tapButton(page, "Link");
  await page.getByRole("textbox", { name: "Address" }).fill("the handbook");
  await tapButton(page, "Add link");
  await captureScreen(page, "description-link");
  await page.getByRole("textbox", { name: "Address" }).fill("example.com");
  await tapButton(page, "Add link");

  await tapButton(page, "Cancel");
  await captureScreen(page, "description-leave");
  await tapButton(page, "Keep draft");
  await captureScreen(page, "description-draft");
  await openEditor(page);
  await stallRequests(page, UPLOAD_URL);
  await attachFiles(page, "Insert image", "Photo library", [
    await createImageFile(page, api, "timeouts.png"),
  ]);
  await captureScreen(page, "description-editor-upload");
  await tapButton(page, "Cancel timeouts.png");

  await api.patch(ISSUE_PATH, {
    descriptionHtml: "<p>On hold until the <strong>queue upgrade</strong>.</p>",
  });
  await tapButton(page, "View");
  await captureScreen(page, "description-their-version");
  await tapButton(page, "Keep editing mine");

  network.disconnect();
  await expect(getOfflineBanner(page)).toBeVisible();
  await captureScreen(page, "description-editor-offline");
  network.reconnect();

  await failRequests(page, `**${ISSUE_PATH}`);
  await tapButton(page, "Save");
  await expect(page.getByText("Couldn’t save")).toBeVisible();
  await captureScreen(page, "description-editor-error");
});
