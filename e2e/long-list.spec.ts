import type { Page } from "@playwright/test";

import { DEMO_LOGINS } from "../dev/sample-data/logins";
import { FIRST_COPY_NUMBER, insertIssueCopies } from "./support/bulk-data";
import { expect, test } from "./support/fixtures";
import { waitForNextFrame } from "./support/gestures";
import { getIssueRow, getListedKeys } from "./support/my-issues";
import { getTab } from "./support/navigation";
import { signIn } from "./support/session";

const ISSUE_COUNT = 2392;
const MAX_MOUNTED_ROW_COUNT = 80;

async function scrollListBy(page: Page, distance: number) {
  await page.getByTestId("issue-list").evaluate((list, top) => list.scrollBy({ top }), distance);
  await waitForNextFrame(page);
}

test.beforeEach(async ({ page, backend }) => {
  await insertIssueCopies(backend, ISSUE_COUNT);
  await signIn(page, DEMO_LOGINS.sam);
  await expect(page.getByText(`${ISSUE_COUNT} open`)).toBeVisible();
});

test("scrolling to the end while a teammate edits mounts few rows and none twice", async ({
  page,
  createApi,
}) => {
  const api = await createApi(DEMO_LOGINS.dev);
  const lastRow = getIssueRow(page, `OPS-${FIRST_COPY_NUMBER + ISSUE_COUNT - 1}`);

  for (let stepIndex = 0; !(await lastRow.isVisible()); stepIndex++) {
    const issue = await api.getIssue(`OPS-${FIRST_COPY_NUMBER + stepIndex}`);
    await api.patch(`/issues/${issue.id}`, { priority: "highest" });
    await scrollListBy(page, 8000);

    const keys = await getListedKeys(page);
    expect(keys).toEqual([...new Set(keys)]);
    expect(keys.length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  }
});

test("the scroll position holds when a teammate takes an issue from above it", async ({
  page,
  createApi,
}) => {
  const api = await createApi(DEMO_LOGINS.dev);
  await scrollListBy(page, 1000);
  const row = getIssueRow(page, "OPS-1018");
  await expect(row).toBeInViewport();
  const getRowTop = () => row.evaluate((element) => element.getBoundingClientRect().top);
  const initialTop = await getRowTop();

  await api.patch(`/issues/${(await api.getIssue("OPS-1002")).id}`, { assigneeId: null });

  await expect(page.getByText(`${ISSUE_COUNT - 1} open`)).toBeVisible();
  await expect.poll(getRowTop).toBeCloseTo(initialTop, -1);
});

test("tapping the active tab scrolls to the top", async ({ page }) => {
  await scrollListBy(page, 5000);
  await expect(getIssueRow(page, `OPS-${FIRST_COPY_NUMBER}`)).not.toBeInViewport();

  await getTab(page, "My Issues").tap();

  await expect(getIssueRow(page, `OPS-${FIRST_COPY_NUMBER}`)).toBeInViewport();
});

test("the list mounts few rows while an issue covers it", async ({ page }) => {
  await getIssueRow(page, `OPS-${FIRST_COPY_NUMBER}`).tap();
  await expect(page.getByText("No comments yet")).toBeVisible();

  const mountedRowCount = await page.getByLabel(/^Status of OPS-/).count();

  expect(mountedRowCount).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
