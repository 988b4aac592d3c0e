import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { createEmptyDatabase } from "../support/test-database.js";
import { buildFailure, createAdminClient } from "../support/test-admin.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);
const admin = createAdminClient(server.config.databaseUrl);

test("prints a record as one field a line", async () => {
  const { stdout } = await admin.run("organisation create", { name: "Record" });

  expect(stdout).toMatch(/^id {4}[\da-f-]{36}\nname {2}Record$/);
});

test("prints a list as a table with a header", async () => {
  const { id } = await admin.runJson("organisation create", { name: "Table" });

  const lines = (await admin.run("organisation list")).stdout.split("\n");

  expect(lines[0]).toMatch(/^id {36}name$/);
  expect(lines).toContain(`${id}  Table`);
});

test("names a missing required option", async () => {
  expect(await admin.run("organisation create")).toEqual(
    buildFailure("required option '--name <value>' not specified"),
  );
});

test("marks the required options in the help", async () => {
  const { exitCode, stdout } = await admin.run("label create --help");

  expect(exitCode).toBe(0);
  expect(stdout).toContain("project key (required)");
  expect(stdout).toMatch(/such as 7a5af8$/m);
});

test.each([
  ["  ", "must not be empty"],
  ["a\nb", "must not contain line breaks or other control characters"],
  ["a".repeat(101), "must have at most 100 characters"],
])("refuses the name %j", async (name, expectedMessage) => {
  expect(await admin.run("organisation create", { name })).toEqual(
    buildFailure(`--name ${expectedMessage}`),
  );
});

test("asks for the migration when the database is empty", async () => {
  const emptyDatabase = await createEmptyDatabase();
  onTestFinished(emptyDatabase.drop);

  expect(await createAdminClient(emptyDatabase.url).run("user list")).toEqual(
    buildFailure("the database is not migrated; run `npm run migrate` first"),
  );
});

test("exits the process with code 1 when a command is refused", async () => {
  const args = ["--import", "tsx", "src/admin/main.ts", "member", "list", "--project", "NONE"];
  const env = { ...process.env, DATABASE_URL: server.config.databaseUrl };

  await expect(promisify(execFile)(process.execPath, args, { env })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('error: project "NONE" was not found\n'),
  });
});
