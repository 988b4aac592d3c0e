import { DEMO_LOGINS } from "../dev/sample-data/logins";
import { getSampleId } from "../dev/sample-data/sample-id";
import { expect, test } from "./support/fixtures";
import { waitForNextFrame } from "./support/gestures";
import { getIssueRow, getListedKeys } from "./support/my-issues";
import { signIn } from "./support/session";

const ISSUE_COUNT = 2392;
const FIRST_NUMBER = 1000;
const MAX_MOUNTED_ROW_COUNT = 80;

/** Copies OPS-44 into Sam's otherwise empty list. OPS-1000 is the newest copy, so it comes first. */
function insertIssues(backend) {
  return backend.runQuery(
    `INSERT INTO issues (id, key, assignee_id, created_at, project_id, board_id, column_id, type_id,
       reporter_id, priority, title, folded_title)
     SELECT gen_random_uuid(), 'OPS-' || ($3::int + copy_index), $2,
       created_at - copy_index * interval '1 minute', project_id, board_id, column_id, type_id,
       reporter_id, priority, title, folded_title
     FROM issues, generate_series(0, $4::int - 1) AS copy_index WHERE id = $1`,
    [getSampleId("issue", "OPS-44"), getSampleId("user", "sam"), FIRST_NUMBER, ISSUE_COUNT],
  );
}

async function scrollListBy(page, distance) {
  await page.getByTestId("issue-list").evaluate((list, top) => list.scrollBy({ top }), distance);
  await waitForNextFrame(page);
}

test.beforeEach(async ({ page, backend }) => {
  await insertIssues(backend);
  await signIn(page, DEMO_LOGINS.sam);
  await expect(page.getByText(`${ISSUE_COUNT} open`)).toBeVisible();
});

test("scrolling to the end while a teammate edits mounts few rows and none twice", async ({
  page,
  createApi,
}) => {
  const api = await createApi(DEMO_LOGINS.dev);
  const lastRow = getIssueRow(page, `OPS-${FIRST_NUMBER + ISSUE_COUNT - 1}`);

  for (let stepIndex = 0; !(await lastRow.isVisible()); stepIndex++) {
    const issue = await api.getIssue(`OPS-${FIRST_NUMBER + stepIndex}`);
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
  const { y: topBefore } = await row.boundingBox();

  await api.patch(`/issues/${(await api.getIssue("OPS-1002")).id}`, { assigneeId: null });

  await expect(page.getByText(`${ISSUE_COUNT - 1} open`)).toBeVisible();
  await expect.poll(async () => (await row.boundingBox()).y).toBeCloseTo(topBefore, -1);
});

test("tapping the active tab scrolls to the top", async ({ page }) => {
  await scrollListBy(page, 5000);
  await expect(getIssueRow(page, `OPS-${FIRST_NUMBER}`)).not.toBeInViewport();

  await page.getByRole("tab", { name: "My Issues" }).tap();

  await expect(getIssueRow(page, `OPS-${FIRST_NUMBER}`)).toBeInViewport();
});
