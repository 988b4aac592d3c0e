import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { createTestTeam } from "../support/factories.js";
import { buildFailure, createAdminClient } from "../support/test-admin.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);
const admin = createAdminClient(server.config.databaseUrl);

const MARCH = { "start-date": "2027-03-01", "end-date": "2027-03-31" };

async function arrangeTimesheet() {
  const { user, teammate, project } = await createTestTeam(server);
  const logTime = (overrides = {}, author = user) =>
    author.api
      .post("/time-entries")
      .send({
        id: randomUUID(),
        projectId: project.id,
        date: "2027-03-02",
        minutes: 90,
        ...overrides,
      })
      .expect(201);
  const flags = { ...MARCH, project: project.key };
  const exportCsv = async () => (await admin.run("time-entry export", flags)).stdout;
  return { user, teammate, project, flags, logTime, exportCsv };
}

test("writes a byte order mark, a header and one row per entry", async () => {
  const { user, project, logTime, exportCsv } = await arrangeTimesheet();
  await logTime({ note: "Überprüfung" });

  expect((await exportCsv()).split("\n")).toEqual([
    '\ufeff"date","username","displayName","projectKey","projectName","minutes","note"',
    `"2027-03-02","${user.username}","${user.displayName}","${project.key}","${project.name}",90,"Überprüfung"`,
  ]);
});

test("includes the first and the last day of the range, and no other", async () => {
  const { logTime, exportCsv } = await arrangeTimesheet();
  for (const date of ["2027-04-01", "2027-03-31", "2027-03-01", "2027-02-28"])
    await logTime({ date });

  expect((await exportCsv()).match(/2027-\d\d-\d\d/g)).toEqual(["2027-03-01", "2027-03-31"]);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)"])(
  "keeps the note %s from being a formula",
  async (note) => {
    const { logTime, exportCsv } = await arrangeTimesheet();
    await logTime({ note });

    expect(await exportCsv()).toContain(`,90,"'${note}"`);
  },
);

test("keeps a note with separators, quotes and a line break in one cell", async () => {
  const { logTime, exportCsv } = await arrangeTimesheet();
  await logTime({ note: 'a,b;"c"\nd' });

  expect(await exportCsv()).toContain(',90,"a,b;""c""\nd"');
});

test("filters by --user", async () => {
  const { teammate, flags, logTime } = await arrangeTimesheet();
  await logTime();
  await logTime({ minutes: 15 }, teammate);

  expect(
    await admin.runJson("time-entry list", { ...flags, user: teammate.username }),
  ).toMatchObject([{ minutes: 15 }]);
});

test.each([
  ["2027-02-30", "--start-date must be a valid date as YYYY-MM-DD"],
  ["2027-04-01", "--start-date 2027-04-01 is after --end-date 2027-03-31"],
])("refuses the start date %s", async (startDate, expectedMessage) => {
  expect(await admin.run("time-entry export", { ...MARCH, "start-date": startDate })).toEqual(
    buildFailure(expectedMessage),
  );
});
