import fc from "fast-check";
import { afterAll, describe, expect, it } from "vitest";
import {
  createTestProject,
  createTestTeam,
  createTestUser,
  type TestUser,
} from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";
import {
  createTestTimeEntry,
  listTimeEntries,
  postTimeEntry,
  TUESDAY,
  WEDNESDAY,
} from "../support/time-entries.js";

const server = await startTestServer();
afterAll(server.close);

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

async function sumMinutes(user: TestUser) {
  const entries: { minutes: number }[] = await listTimeEntries(user);
  return entries.reduce((total, { minutes }) => total + minutes, 0);
}

describe("the daily limit", () => {
  it("rejects 23 hours after 90 minutes and reports what remains", async () => {
    const { user, project } = await createTestTeam(server);
    await createTestTimeEntry(user, project, { minutes: 90 });

    const { body } = await postTimeEntry(user, project, { minutes: 23 * HOUR_MINUTES }).expect(400);

    expect(body).toMatchObject({ code: "daily_limit_exceeded", remainingMinutes: 1350 });
  });

  it("allows exactly 24 hours", async () => {
    const { user, project } = await createTestTeam(server);
    await createTestTimeEntry(user, project, { minutes: 90 });

    await postTimeEntry(user, project, { minutes: DAY_MINUTES - 90 }).expect(201);
  });

  it("spans all projects", async () => {
    const { user, project } = await createTestTeam(server);
    await createTestTimeEntry(user, project, { minutes: DAY_MINUTES });

    await postTimeEntry(user, await createTestProject(server, [user])).expect(400);
  });

  it("ignores other days and other users", async () => {
    const { user, teammate, project } = await createTestTeam(server);
    await createTestTimeEntry(user, project, { minutes: DAY_MINUTES, date: WEDNESDAY });
    await createTestTimeEntry(teammate, project, { minutes: DAY_MINUTES });

    await postTimeEntry(user, project).expect(201);
  });

  it("does not count an edited entry against itself", async () => {
    const { user, project } = await createTestTeam(server);
    const { id } = await createTestTimeEntry(user, project, { minutes: 20 * HOUR_MINUTES });

    await user.api.patch(`/time-entries/${id}`).send({ minutes: DAY_MINUTES }).expect(200);
  });

  it("rejects a move to a full day", async () => {
    const { user, project } = await createTestTeam(server);
    await createTestTimeEntry(user, project, { minutes: DAY_MINUTES, date: WEDNESDAY });
    const { id } = await createTestTimeEntry(user, project);

    const { body } = await user.api.patch(`/time-entries/${id}`).send({ date: WEDNESDAY });

    expect(body).toMatchObject({ code: "daily_limit_exceeded", remainingMinutes: 0 });
  });

  it("rejects one of two concurrent 13-hour entries", async () => {
    const { user, project } = await createTestTeam(server);
    // Opens pool connections first, or one request would finish while the other connects.
    await Promise.all([1, 2, 3].map(() => listTimeEntries(user)));

    const responses = await Promise.all(
      [1, 2].map(() => postTimeEntry(user, project, { minutes: 13 * HOUR_MINUTES })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 400]);
  });

  it("holds for any concurrent creates and moves, and rejects only what does not fit", async () => {
    const writes = fc.array(
      fc.record({ minutes: fc.integer({ min: 1, max: 900 }), isMove: fc.boolean() }),
      { minLength: 2, maxLength: 6 },
    );
    await fc.assert(
      fc.asyncProperty(writes, async (writes) => {
        const user = await createTestUser(server);
        const project = await createTestProject(server, [user]);
        const requests = [];
        for (const { minutes, isMove } of writes) {
          if (isMove) {
            const { id } = await createTestTimeEntry(user, project, { date: "2027-01-01" });
            requests.push(user.api.patch(`/time-entries/${id}`).send({ date: TUESDAY, minutes }));
          } else {
            requests.push(postTimeEntry(user, project, { minutes }));
          }
        }

        const responses = await Promise.all(requests);

        const remainingMinutes = DAY_MINUTES - (await sumMinutes(user));
        const rejectedWrites = writes.filter((_write, index) => !responses[index]?.ok);
        expect(remainingMinutes).toBeGreaterThanOrEqual(0);
        expect(rejectedWrites.filter(({ minutes }) => minutes <= remainingMinutes)).toEqual([]);
      }),
      { numRuns: 15 },
    );
  });
});
