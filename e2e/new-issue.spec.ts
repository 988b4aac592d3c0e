import type { NotificationPage } from "@/api/generated";

import { DEMO_LOGINS } from "../dev/sample-data/logins";
import { getButton, tapButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  getTitleButton,
  getTitleInput,
  openNewIssue,
  selectFieldOption,
} from "./support/issue-screens";
import { signIn } from "./support/session";

test("acceptance check 7: a title enables Create, which opens the issue with the next key", async ({
  page,
}) => {
  const createButton = getButton(page, "Create");
  await signIn(page, DEMO_LOGINS.maya);
  await openNewIssue(page);
  await selectFieldOption(page, "Project", "Operations");
  await expect(createButton).toBeDisabled();

  await getTitleInput(page).fill("Retry failed exports");
  await createButton.tap();

  await expect(page.getByRole("heading", { name: "OPS-48" })).toBeVisible();
  await expect(getTitleButton(page, "Retry failed exports")).toBeVisible();
});

test("a retry after a lost reply gives one key, one notification and the edited title", async ({
  page,
  createApi,
}) => {
  const createButton = getButton(page, "Create");
  await signIn(page, DEMO_LOGINS.maya);
  await openNewIssue(page);
  await selectFieldOption(page, "Project", "Operations");
  await selectFieldOption(page, "Assignee", "Sam Whitfield");
  await getTitleInput(page).fill("First title");
  await page.route("**/issues", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await createButton.tap();
  await expect(page.getByText("it won’t be created twice")).toBeVisible();

  await getTitleInput(page).fill("Edited title");
  await createButton.tap();

  await expect(page.getByRole("heading", { name: "OPS-48" })).toBeVisible();
  const assigneeApi = await createApi(DEMO_LOGINS.sam);
  const { items } = await assigneeApi.get<NotificationPage>("/notifications");
  expect(items).toMatchObject([
    { event: "assigned", issueKey: "OPS-48", issueTitle: "Edited title" },
  ]);
});

test("a new sub-issue appears under its parent", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya, "OPS-42");
  await tapButton(page, "Add sub-issue");
  await getTitleInput(page).fill("Tell the customers");
  await tapButton(page, "Create");
  await expect(getButton(page, /^Parent: OPS-42/)).toBeVisible();

  await tapButton(page, "Back");

  await expect(getButton(page, "OPS-48, Tell the customers, To do")).toBeVisible();
  await expect(page.getByText("1 of 3", { exact: true })).toBeVisible();
});
