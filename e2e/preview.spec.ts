import { DEMO_LOGINS } from "../dev/sample-data/logins";
import { expect, test } from "./support/fixtures";
import { storeSession } from "./support/session";

test.describe("in a desktop browser", () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false });

  test("shows the app at phone size", async ({ page }) => {
    await storeSession(page, DEMO_LOGINS.maya);

    await page.goto("/");

    const phone = page.frameLocator("iframe");
    await expect(phone.getByRole("heading", { name: "My Issues" })).toBeVisible();
    expect(await phone.locator("body").boundingBox()).toMatchObject({ width: 390, height: 844 });
  });
});
