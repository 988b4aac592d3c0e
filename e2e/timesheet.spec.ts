import type { Page } from "@playwright/test";

import { DEMO_LOGINS } from "../dev/sample-data/logins";
import { getButton, tapButton, tapRadio } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { swipe } from "./support/gestures";
import { getTab } from "./support/navigation";
import { signIn } from "./support/session";

async function submitEntry(page: Page, duration: string, projectName: string) {
  await tapButton(page, "Add entry");
  await page.getByRole("textbox", { name: "Duration" }).fill(duration);
  await tapButton(page, /^Project,/);
  await tapRadio(page, projectName);
  await tapButton(page, "Save");
}

test("acceptance check 10: 90 minutes show as 1:30, and 23 hours more are rejected", async ({
  page,
}) => {
  await signIn(page, DEMO_LOGINS.sam);
  await getTab(page, "Timesheet").tap();
  await expect(page.getByText("No time logged this week")).toBeVisible();
  const tuesday = page.getByRole("radio", { name: /^Tuesday/ });

  await tuesday.tap();
  await submitEntry(page, "90m", "Operations");
  await expect(tuesday).toContainText("1:30");
  await expect(page.getByLabel(/^Operations total/)).toContainText("1:30");

  await submitEntry(page, "23 h", "Operations");
  await expect(page.getByRole("alert")).toContainText("Only 22:30 is left on Tue");
  await expect(page.getByRole("textbox", { name: "Duration" })).toHaveValue("23 h");

  await page.reload();
  await getTab(page, "Timesheet").tap();
  await expect(page.getByLabel(/^Total/)).toHaveText("Total1:30");
});

test("a swipe deletes an entry, and Undo stores it again", async ({ page }) => {
  await signIn(page, DEMO_LOGINS.sam);
  await getTab(page, "Timesheet").tap();
  await submitEntry(page, "2:15", "Website");
  const entry = getButton(page, "Website, 2 hours 15 minutes");

  await swipe(entry, "left");
  await tapButton(page, "Delete");
  await expect(entry).toBeHidden();
  const creation = page.waitForResponse((response) => response.status() === 201);
  await tapButton(page, "Undo");
  await creation;

  await page.reload();
  await getTab(page, "Timesheet").tap();
  await expect(entry).toBeVisible();
});
