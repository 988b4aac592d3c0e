import { DEMO_LOGINS } from "../../dev/sample-data/logins";
import { getBoardTitle, getCard, getColumnTab, openBoard } from "../support/board";
import { captureScreen } from "../support/capture-screen";
import { expect, test } from "../support/fixtures";
import { signIn } from "../support/session";

const BOARD_REQUESTS = /\/issues(\/counts)?\?.*(columnId|boardId)=/;

test("board, switcher, move and filter", async ({ page, network }) => {
  await signIn(page, DEMO_LOGINS.maya);
  await openBoard(page, "Operations", "Platform");
  await expect(getCard(page, "OPS-42")).toBeVisible();
  await captureScreen(page, "board");

  await getBoardTitle(page).tap();
  await captureScreen(page, "board-switcher");
  await page.getByRole("radio", { name: "Platform" }).tap();

  await page.getByRole("button", { name: "Status of OPS-44: To do" }).tap();
  await captureScreen(page, "board-status");
  await page.getByRole("radio", { name: "Done" }).tap();
  await getColumnTab(page, "Done").tap();
  await expect(getCard(page, "OPS-44")).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "board-moved");

  await page.getByRole("button", { name: "Filter" }).tap();
  await page.getByRole("button", { name: "Lowest" }).tap();
  await page.getByRole("button", { name: "Bug", exact: true }).tap();
  await page.getByRole("button", { name: /^Show/ }).tap();
  await expect(page.getByRole("heading", { name: "No issues match these filters" })).toBeVisible();
  await captureScreen(page, "board-no-match");

  await page.getByRole("button", { name: "Clear filters" }).first().tap();
  await expect(getCard(page, "OPS-44")).toBeVisible();
  network.disconnect();
  await expect(page.getByRole("alert").filter({ hasText: "Offline" })).toBeVisible();
  await captureScreen(page, "board-offline");
});

test("board without issues or boards", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya);
  await openBoard(page, "Operations", "Incidents");
  await getColumnTab(page, "In review").tap();
  await expect(page.getByRole("heading", { name: "No issues in this column" })).toBeInViewport({
    ratio: 1,
  });
  await captureScreen(page, "board-empty-column");

  await getBoardTitle(page).tap();
  await page.getByRole("button", { name: "Research" }).tap();
  await captureScreen(page, "board-no-boards");
});

test("board without projects", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.noor);
  await page.getByRole("tab", { name: "Board" }).tap();
  await expect(page.getByRole("button", { name: "Send an email" })).toBeVisible();
  await captureScreen(page, "board-no-projects");
});

test("board loading and failed", async ({ page }) => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(BOARD_REQUESTS, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: { code: "internal_error", message: "" } });
  });
  await signIn(page, DEMO_LOGINS.maya);
  await page.getByRole("tab", { name: "Board" }).tap();
  await captureScreen(page, "board-loading");

  failRequests();
  await expect(page.getByRole("heading", { name: "Couldn’t load this column" })).toBeVisible();
  await captureScreen(page, "board-error");
});

test("board with long and non-Latin text", async ({ page, backend }) => {
  const renames = [
    ["projects", "name", "Customer app", "Система обслуживания клиентов и партнёров"],
    ["boards", "name", "Roadmap", "2027年度プロダクトロードマップ"],
    ["columns", "name", "To do", "Warten auf Kundenrückmeldung und Freigabe"],
    ["labels", "name", "android", "Rechnungsstellung-und-Zahlungsverkehr"],
    [
      "issues",
      "title",
      "Back gesture closes the whole checkout",
      "請求書のダウンロード 🚀 ".repeat(9),
    ],
  ];
  for (const [table, column, ...values] of renames) {
    await backend.runQuery(`UPDATE ${table} SET ${column} = $2 WHERE ${column} = $1`, values);
  }
  await signIn(page, DEMO_LOGINS.maya);
  await page.getByRole("tab", { name: "Board" }).tap();
  await getBoardTitle(page).tap();
  await page.getByRole("button", { name: /^Система/ }).tap();
  await expect(getCard(page, "APP-35")).toBeVisible();
  await captureScreen(page, "board-long-text");

  await getBoardTitle(page).tap();
  await captureScreen(page, "board-long-text-switcher");
});
