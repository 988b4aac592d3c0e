import { DEMO_LOGINS } from "../dev/sample-data/logins";
import { getBoardTitle, getCard, openBoard } from "./support/board";
import { tapButton, tapRadio } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { longPress, swipe } from "./support/gestures";
import { getTab } from "./support/navigation";
import { REALTIME_TIMEOUT } from "./support/requests";
import { signIn } from "./support/session";

test("acceptance check 5: a move changes both counts, and another device sees it", async ({
  page,
  openDevice,
}) => {
  const { page: otherPage } = await openDevice(DEMO_LOGINS.dev);
  await signIn(page, DEMO_LOGINS.maya);
  for (const devicePage of [otherPage, page]) {
    await openBoard(devicePage, "Website", "Marketing");
    await expect(getTab(devicePage, "To do")).toHaveAccessibleName("To do, 3 issues");
    await expect(getTab(devicePage, "Done")).toHaveAccessibleName("Done, 9 issues");
    await expect(getCard(devicePage, "WEB-119")).toBeVisible();
  }

  await longPress(getCard(page, "WEB-119"));
  await tapRadio(page, "Done");

  await Promise.all(
    [page, otherPage].flatMap((devicePage) => [
      expect(getTab(devicePage, "To do")).toHaveAccessibleName("To do, 2 issues", REALTIME_TIMEOUT),
      expect(getTab(devicePage, "Done")).toHaveAccessibleName("Done, 10 issues", REALTIME_TIMEOUT),
      expect(getCard(devicePage, "WEB-119")).toBeHidden(REALTIME_TIMEOUT),
    ]),
  );
  await getTab(otherPage, "Done").tap();
  await expect(getCard(otherPage, "WEB-119")).toBeInViewport();
});

test("acceptance check 6: a project opens on its first board, also after a restart", async ({
  page,
}) => {
  await signIn(page, DEMO_LOGINS.maya);
  await getTab(page, "Board").tap();

  await getBoardTitle(page).tap();
  await tapButton(page, "Operations");
  await expect(getBoardTitle(page)).toHaveAccessibleName("Switch board: Operations, Platform");

  await page.reload();
  await getTab(page, "Board").tap();
  await expect(getBoardTitle(page)).toHaveAccessibleName("Switch board: Operations, Platform");
  await expect(getCard(page, "OPS-42")).toBeVisible();
});

test("a swipe on an empty column's background opens the next column", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.maya);
  await openBoard(page, "Operations", "Incidents");
  await getTab(page, "In review").tap();
  const emptyTitle = page.getByRole("heading", { name: "No issues in this column" });
  await expect(emptyTitle).toBeInViewport({ ratio: 1 });

  await swipe(page.getByRole("tabpanel"), "left");

  await expect(getTab(page, "Done")).toHaveAttribute("aria-selected", "true");
  await expect(getTab(page, "Done")).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("tabpanel", { name: "Done" })).toBeInViewport({ ratio: 0.99 });
});
