import { DEMO_LOGINS } from "../../dev/sample-data/logins";
import { getBoardTitle, getCard, openBoard } from "../support/board";
import { captureScreen } from "../support/capture-screen";
import { getButton, getOfflineBanner, tapButton, tapRadio } from "../support/controls";
import { expect, test } from "../support/fixtures";
import { getTab } from "../support/navigation";
import { stallRequests } from "../support/requests";
import { signIn } from "../support/session";

const BOARD_ISSUES_URL = /\/issues(\/counts)?\?.*(columnId|boardId)=/;

test("board, switcher, move and filter", async ({ page, network }) => {
  await signIn(page, DEMO_LOGINS.maya);
  await openBoard(page, "Operations", "Platform");
  await expect(getCard(page, "OPS-42")).toBeVisible();
  await captureScreen(page, "board");

  await getBoardTitle(page).tap();
  await captureScreen(page, "board-switcher");
  await tapRadio(page, "Platform");

  await tapButton(page, "Status of OPS-44: To do");
  await captureScreen(page, "board-status");
  await tapRadio(page, "Done");
  await getTab(page, "Done").tap();
  await expect(getCard(page, "OPS-44")).toBeInViewport({ ratio: 1 });
  await captureScreen(page, "board-moved");

  await tapButton(page, "Filter");
  await tapButton(page, "Lowest");
  await tapButton(page, "Bug");
  await tapButton(page, /^Show/);
  await expect(page.getByRole("heading", { name: "No issues match these filters" })).toBeVisible();
  await captureScreen(page, "board-no-match");

  await tapButton(page, "Clear filters");
  await expect(getCard(page, "OPS-44")).toBeVisible();
  network.disconnect();
  await expect(getOfflineBanner(page)).toBeVisible();
  await captureScreen(page, "board-offline");
});

test("board without issues or boards", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya);
  await openBoard(page, "Operations", "Incidents");
  await getTab(page, "In review").tap();
  await expect(page.getByRole("heading", { name: "No issues in this column" })).toBeInViewport({
    ratio: 1,
  });
  await captureScreen(page, "board-empty-column");

  await getBoardTitle(page).tap();
  await tapButton(page, "Research");
  await captureScreen(page, "board-no-boards");
});

test("board without projects", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.noor);
  await getTab(page, "Board").tap();
  await expect(getButton(page, "Send an email")).toBeVisible();
  await captureScreen(page, "board-no-projects");
});

test("board loading and failed", async ({ page }) => {
  const failStalledRequests = await stallRequests(page, BOARD_ISSUES_URL);
  await signIn(page, DEMO_LOGINS.maya);
  await getTab(page, "Board").tap();
  await captureScreen(page, "board-loading");

  failStalledRequests();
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
    await backend.runQuery(`update ${table} set ${column} = $2 where ${column} = $1`, values);
  }
  await signIn(page, DEMO_LOGINS.maya);
  await getTab(page, "Board").tap();
  await getBoardTitle(page).tap();
  await tapButton(page, /^Система/);
  await expect(getCard(page, "APP-35")).toBeVisible();
  await captureScreen(page, "board-long-text");

  await getBoardTitle(page).tap();
  await captureScreen(page, "board-long-text-switcher");
});
