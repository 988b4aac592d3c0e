import { DEMO_LOGINS } from "../dev/sample-data/logins";
import { getSampleId } from "../dev/sample-data/sample-id";
import { getButton, getOfflineBanner, tapButton, tapRadio } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { longPress, swipe } from "./support/gestures";
import {
  applyFilterChips,
  expectSectionCounts,
  getIssueRow,
  getListedKeys,
  getSearchField,
} from "./support/my-issues";
import { getIssuePath } from "./support/requests";
import { signIn } from "./support/session";

const { maya, dev } = DEMO_LOGINS;

// Tall enough for the list to mount all three section headers.
test.use({ viewport: { width: 390, height: 1400 } });

test.beforeEach(async ({ page }) => {
  await signIn(page, maya);
  await expect(getIssueRow(page, "OPS-42")).toBeVisible();
});

test("acceptance check 3: a key lists only that issue", async ({ page }) => {
  await getSearchField(page).fill("OPS-42");

  await expect.poll(() => getListedKeys(page)).toEqual(["OPS-42"]);
});

test("acceptance check 4: two filters leave the issues that match both, with two chips", async ({
  page,
}) => {
  await applyFilterChips(page, ["High", "backend"]);

  await expect.poll(() => getListedKeys(page)).toEqual(["OPS-18", "OPS-37"]);
  await expect(getButton(page, /^Remove /)).toHaveText(["Priority: High", "Label: backend"]);
});

test("a key finds a teammate's issue whatever the filters", async ({ page }) => {
  await applyFilterChips(page, ["Lowest"]);

  await getSearchField(page).fill("ops-44 ");

  await expect.poll(() => getListedKeys(page)).toEqual(["OPS-44"]);
});

test("a swipe starts an issue on the server, and Undo moves it back", async ({
  page,
  createApi,
}) => {
  const api = await createApi(maya);
  const getColumnId = async () => (await api.getIssue("OPS-42")).columnId;

  await swipe(getIssueRow(page, "OPS-42"), "left");
  await tapButton(page, "Start");
  await expect.poll(getColumnId).toBe(getSampleId("column", "Platform", "In progress"));

  await tapButton(page, "Undo");
  await expect.poll(getColumnId).toBe(getSampleId("column", "Platform", "To do"));
});

test("a long press reassigns an issue, which leaves the list", async ({ page }) => {
  await longPress(getIssueRow(page, "OPS-42"));
  await tapButton(page, /^Assignee/);
  await tapRadio(page, /^Dev Kapoor/);

  await expectSectionCounts(page, [4, 5, 20]);
});

test("counts equal their rows after my move and a teammate's unassignment", async ({
  page,
  createApi,
}) => {
  await applyFilterChips(page, ["High"]);
  await expect(getIssueRow(page, "OPS-42")).toBeHidden();
  const initialKeys = await getListedKeys(page);

  await tapButton(page, /^Status of WEB-118/);
  await tapRadio(page, "Done");
  await (await createApi(dev)).patch(getIssuePath("OPS-37"), { assigneeId: null });

  const expectedKeys = initialKeys.filter((key) => key !== "OPS-37");
  await expect.poll(() => getListedKeys(page)).toEqual(expectedKeys);
  await expect(page.getByText(`${expectedKeys.length} of 29`)).toBeVisible();
});

test("an issue that a teammate assigns to me appears without a refresh", async ({
  page,
  createApi,
}) => {
  const api = await createApi(dev);

  await api.patch(getIssuePath("OPS-44"), { assigneeId: getSampleId("user", "maya") });

  await expect(getIssueRow(page, "OPS-44")).toBeVisible();
});

test("the list catches up by itself after being offline", async ({ page, network, createApi }) => {
  network.disconnect();
  await expect(getOfflineBanner(page)).toBeVisible();
  await (await createApi(dev)).patch(getIssuePath("OPS-42"), { title: "Changed meanwhile" });

  network.reconnect();

  await expect(page.getByText("Changed meanwhile")).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
});
