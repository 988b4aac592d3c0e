import { afterAll, describe, expect, it } from "vitest";
import { listComments, postComment } from "../support/comments.js";
import { createTeamWithIssue } from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

// Makes every insert into the table fail.
await server.database.execute("alter table notifications add check (false)");

describe("a write whose notification cannot be stored", () => {
  it("rolls back a comment", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);

    await postComment(teammate, issue).expect(500);

    expect(await listComments(user, issue)).toEqual([]);
  });

  it("rolls back an issue edit", async () => {
    const { user, teammate, issue } = await createTeamWithIssue(server);

    await teammate.api.patch(`/issues/${issue.id}`).send({ dueDate: "2027-03-01" }).expect(500);

    await user.api.get(`/issues/${issue.id}`).expect(200, issue);
  });
});
