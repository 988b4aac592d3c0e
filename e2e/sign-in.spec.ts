import { DEMO_LOGINS } from "../dev/sample-data/logins";
import { expect, test } from "./support/fixtures";
import { expectSectionCounts, getIssueRow } from "./support/my-issues";
import { getIssuePath } from "./support/requests";
import { generateTotpCode, signIn, submitSignInForm } from "./support/session";

const { maya, tomas, dev } = DEMO_LOGINS;

// Tall enough for the list to mount all three section headers.
test.use({ viewport: { width: 390, height: 1400 } });

test("acceptance check 1: signing in shows my issues in three groups with their counts", async ({
  page,
}) => {
  await page.goto("/");

  await submitSignInForm(page, " Maya@Example.com ", maya.password);

  await expectSectionCounts(page, [5, 5, 20]);
});

test("acceptance check 2: a wrong code blocks access and the right one opens the app", async ({
  page,
}) => {
  await page.goto("/");
  await submitSignInForm(page, tomas.username, tomas.password);
  const codeField = page.getByLabel("6-digit code");
  const code = generateTotpCode(tomas.totpSecret);
  const wrongCode = String((Number(code) + 1) % 1_000_000).padStart(6, "0");

  await codeField.fill(wrongCode);
  await expect(page.getByText("That code isn’t right")).toBeVisible();
  await expect(page.getByRole("heading", { name: "My Issues" })).toBeHidden();

  await codeField.clear();
  await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole("heading", { name: "My Issues" })).toBeVisible();
});

test("the reads and the socket share one refresh of an expired access token", async ({
  page,
  backend,
  createApi,
}) => {
  await signIn(page, maya);
  await page.goto("about:blank");
  await backend.runQuery("update sessions set access_expires_at = now() - interval '1 minute'");
  let refreshCount = 0;
  page.on("request", (request) => {
    if (request.url().endsWith("/auth/refresh")) refreshCount++;
  });

  await page.goto("/");
  await expect(getIssueRow(page, "OPS-42")).toBeVisible();
  const api = await createApi(dev);
  await api.patch(getIssuePath("OPS-42"), { title: "Renamed" });

  await expect(page.getByText("Renamed")).toBeVisible();
  expect(refreshCount).toBe(1);
});
