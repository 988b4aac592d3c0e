import { randomUUID } from "node:crypto";
import type { TestProject, TestUser } from "./factories.js";

export const TUESDAY = "2027-03-23";
export const WEDNESDAY = "2027-03-24";

export function postTimeEntry(user: TestUser, project: TestProject, overrides: object = {}) {
  return user.api
    .post("/time-entries")
    .send({ id: randomUUID(), projectId: project.id, date: TUESDAY, minutes: 90, ...overrides });
}

export async function createTestTimeEntry(
  user: TestUser,
  project: TestProject,
  overrides: object = {},
) {
  return (await postTimeEntry(user, project, overrides).expect(201)).body;
}

/** Lists the week of `TUESDAY`. */
export async function listTimeEntries(user: TestUser) {
  const query = { startDate: "2027-03-22", endDate: "2027-03-28" };
  return (await user.api.get("/time-entries").query(query).expect(200)).body.items;
}
