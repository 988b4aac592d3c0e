import { afterAll, describe, expect, it } from "vitest";
import { LIMITS } from "../../src/limits.js";
import { createTestTeam, createTestUser, removeTestMember } from "../support/factories.js";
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

describe("POST /time-entries", () => {
  it("returns the entry with its project's key and name", async () => {
    const { user, project } = await createTestTeam(server);
    const note = "<b>x</b> & <script>";

    expect(await createTestTimeEntry(user, project, { note })).toEqual({
      id: expect.any(String),
      projectId: project.id,
      projectKey: project.key,
      projectName: project.name,
      date: TUESDAY,
      minutes: 90,
      note,
      createdAt: expect.any(String),
    });
  });

  it("stores a blank note as null", async () => {
    const { user, project } = await createTestTeam(server);

    expect((await createTestTimeEntry(user, project, { note: "  " })).note).toBeNull();
  });

  it.each([
    ["minutes", 0],
    ["minutes", 1441],
    ["minutes", 1.5],
    ["date", "2027-02-30"],
    ["note", "a".repeat(LIMITS.noteLength + 1)],
  ])("names %s when it is invalid (case %#)", async (field, value) => {
    const { user, project } = await createTestTeam(server);

    const { body } = await postTimeEntry(user, project, { [field]: value }).expect(400);

    expect(body.message).toContain(`body.${field}`);
  });

  it("returns 404 for a project of which the caller is not a member", async () => {
    const { outsider, project } = await createTestTeam(server);

    await postTimeEntry(outsider, project).expect(404);
  });

  it("returns the stored entry for a repeated id, also when it fills the day", async () => {
    const { user, project } = await createTestTeam(server);
    const entry = await createTestTimeEntry(user, project, { minutes: 1440 });

    await postTimeEntry(user, project, { id: entry.id, minutes: 1440 }).expect(200, entry);
  });

  it("returns 409 for the id of another user's entry", async () => {
    const { user, teammate, project } = await createTestTeam(server);
    const { id } = await createTestTimeEntry(user, project);

    await postTimeEntry(teammate, project, { id }).expect(409);
  });
});

describe("GET /time-entries", () => {
  it("lists the entries from startDate to endDate, both included, by date", async () => {
    const { user, project } = await createTestTeam(server);
    for (const date of ["2027-03-29", "2027-03-28", "2027-03-22", "2027-03-21"]) {
      await createTestTimeEntry(user, project, { date });
    }

    expect(await listTimeEntries(user)).toMatchObject([
      { date: "2027-03-22" },
      { date: "2027-03-28" },
    ]);
  });

  it("omits other users' entries", async () => {
    const { user, teammate, project } = await createTestTeam(server);
    await createTestTimeEntry(teammate, project);

    expect(await listTimeEntries(user)).toEqual([]);
  });

  it("keeps the entries of a project that the caller has left", async () => {
    const { user, project } = await createTestTeam(server);
    const entry = await createTestTimeEntry(user, project);
    await removeTestMember(server, project, user);

    expect(await listTimeEntries(user)).toEqual([entry]);
  });

  it("rejects an endDate before startDate", async () => {
    const { api } = await createTestUser(server);

    await api.get("/time-entries").query({ startDate: WEDNESDAY, endDate: TUESDAY }).expect(400);
  });
});

describe("PATCH and DELETE /time-entries/{id}", () => {
  async function createTeamWithEntry() {
    const team = await createTestTeam(server);
    const entry = await createTestTimeEntry(team.user, team.project, { note: "Review" });
    return { ...team, entry, path: `/time-entries/${entry.id}` };
  }

  it.each([{ minutes: 30 }, { date: WEDNESDAY }, { note: null }, {}])(
    "changes only the fields of %j",
    async (patch) => {
      const { user, entry, path } = await createTeamWithEntry();

      await user.api
        .patch(path)
        .send(patch)
        .expect(200, { ...entry, ...patch });
    },
  );

  it("returns 404 for a move to a project of which the caller is not a member", async () => {
    const { user, otherProject, path } = await createTeamWithEntry();

    await user.api.patch(path).send({ projectId: otherProject.id }).expect(404);
  });

  it("allows an edit after the author has left the project", async () => {
    const { user, project, path } = await createTeamWithEntry();
    await removeTestMember(server, project, user);

    await user.api.patch(path).send({ projectId: project.id, minutes: 30 }).expect(200);
  });

  it("deletes the entry", async () => {
    const { user, path } = await createTeamWithEntry();

    await user.api.delete(path).expect(204);

    expect(await listTimeEntries(user)).toEqual([]);
  });

  it.each(["teammate", "outsider"] as const)("returns 404 to the %s", async (role) => {
    const team = await createTeamWithEntry();

    await team[role].api.patch(team.path).send({ minutes: 30 }).expect(404);
    await team[role].api.delete(team.path).expect(404);
  });
});
