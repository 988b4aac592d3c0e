import { afterAll, describe, expect, test } from "vitest";
import { createTestIssue, createTestTeam } from "../support/factories.js";
import { buildFailure, createAdminClient } from "../support/test-admin.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);
const admin = createAdminClient(server.config.databaseUrl);

/** A project with one issue, and the flags that select the project and its board. */
async function arrangeProject() {
  const { user, project } = await createTestTeam(server);
  await createTestIssue(user, project, { labelIds: [project.labels.backend.id] });
  const getProject = async () => (await user.api.get("/projects")).body.items[0];
  return {
    getProject,
    projectFlags: { project: project.key },
    boardFlags: { project: project.key, board: "main" },
  };
}

function getNames(records: { name: string }[]) {
  return records.map(({ name }) => name);
}

describe.each([
  { noun: "board", usedName: "Main", createFlags: {} },
  { noun: "column", usedName: "To do", createFlags: { category: "todo" } },
  { noun: "label", usedName: "backend", createFlags: {} },
  { noun: "type", usedName: "Task", createFlags: {} },
])("$noun", ({ noun, usedName, createFlags }) => {
  async function arrangeNoun() {
    const { projectFlags, boardFlags } = await arrangeProject();
    const scopeFlags = noun === "column" ? boardFlags : projectFlags;
    const run = (verb: string, flags = {}) =>
      admin.runJson(`${noun} ${verb}`, { ...scopeFlags, ...flags });
    await run("create", { ...createFlags, name: " Prüfung " });
    return { run, listNames: async () => getNames(await run("list")) };
  }

  test("create adds a record that list prints", async () => {
    const { listNames } = await arrangeNoun();

    expect(await listNames()).toContain("Prüfung");
  });

  test("create refuses a name that differs only in case", async () => {
    const { run } = await arrangeNoun();

    await expect(run("create", { ...createFlags, name: "PRÜFUNG" })).rejects.toThrow(
      `${noun} "Prüfung" already exists`,
    );
  });

  test("update can change the case of a name", async () => {
    const { run, listNames } = await arrangeNoun();

    await run("update", { [noun]: "prüfung", name: "PRÜFUNG" });

    expect(await listNames()).toContain("PRÜFUNG");
  });

  test("update refuses the name of a sibling", async () => {
    const { run } = await arrangeNoun();

    await expect(run("update", { [noun]: "Prüfung", name: usedName })).rejects.toThrow(
      "already exists",
    );
  });

  test("delete removes an unused record", async () => {
    const { run, listNames } = await arrangeNoun();

    await run("delete", { [noun]: "Prüfung" });

    expect(await listNames()).not.toContain("Prüfung");
  });

  test("delete refuses a record that an issue uses", async () => {
    const { run } = await arrangeNoun();

    await expect(run("delete", { [noun]: usedName })).rejects.toThrow(
      `${noun} "${usedName}" is in use by 1 issue and cannot be deleted`,
    );
  });
});

test("an unknown name is answered with the existing names", async () => {
  const { projectFlags } = await arrangeProject();

  expect(await admin.run("label delete", { ...projectFlags, label: "back end" })).toEqual(
    buildFailure('label "back end" was not found; existing: backend, frontend'),
  );
});

test("column create inserts at --position", async () => {
  const { boardFlags, getProject } = await arrangeProject();

  await admin.runJson("column create", {
    ...boardFlags,
    name: "In review",
    category: "In progress",
    position: "3",
  });

  const [board] = (await getProject()).boards;
  expect(getNames(board.columns)).toEqual(["To do", "In progress", "In review", "Done"]);
});

test("board update moves a board to --position", async () => {
  const { projectFlags, boardFlags, getProject } = await arrangeProject();
  await admin.runJson("board create", { ...projectFlags, name: "Support" });

  await admin.runJson("board update", { ...boardFlags, position: "2" });

  expect(getNames((await getProject()).boards)).toEqual(["Support", "Main"]);
});

test("a position past the end rolls back the whole update", async () => {
  const { projectFlags, getProject } = await arrangeProject();

  const result = await admin.run("type update", {
    ...projectFlags,
    type: "Bug",
    name: "Defect",
    position: "3",
  });

  expect(result).toEqual(buildFailure("--position must be at most 2"));
  expect(getNames((await getProject()).issueTypes)).toEqual(["Task", "Bug"]);
});

test("column delete keeps the board's only column", async () => {
  const { projectFlags } = await arrangeProject();
  const boardFlags = { ...projectFlags, board: "Support" };
  await admin.runJson("board create", { ...projectFlags, name: "Support" });
  await admin.runJson("column delete", { ...boardFlags, column: "To do" });
  await admin.runJson("column delete", { ...boardFlags, column: "In progress" });

  await expect(admin.runJson("column delete", { ...boardFlags, column: "Done" })).rejects.toThrow(
    "is the board's only column",
  );
});

test("type update keeps one type that is not for sub-issues", async () => {
  const { projectFlags } = await arrangeProject();
  await admin.runJson("type update", { ...projectFlags, type: "Bug", subtask: "Yes" });

  await expect(
    admin.runJson("type update", { ...projectFlags, type: "Task", subtask: "yes" }),
  ).rejects.toThrow("must keep at least one type");
});

test.each(["7A5AF8", " #7a5af8 "])(
  "label update stores the colour %j as #7a5af8",
  async (color) => {
    const { projectFlags, getProject } = await arrangeProject();

    await admin.runJson("label update", { ...projectFlags, label: "backend", color });

    expect((await getProject()).labels[0].color).toBe("#7a5af8");
  },
);
