import { eq } from "drizzle-orm";
import { afterAll, describe, expect, it } from "vitest";
import { issues } from "../../src/database/schema/index.js";
import { logIn } from "../support/auth.js";
import {
  buildNewIssue,
  createTeamWithIssue,
  createTestTeam,
  createTestUser,
} from "../support/factories.js";
import { fetchIssuePage, patchIssue } from "../support/issues.js";
import { runConcurrently } from "../support/repeat.js";
import { startServerProcess } from "../support/server-process.js";
import { countBlockedQueries } from "../support/test-database.js";
import { createApiClient, startTestServer } from "../support/test-server.js";
import { connectTestSocket } from "../support/test-socket.js";

const server = await startTestServer();
afterAll(server.close);

describe("two server processes", () => {
  it("share sessions and events", async () => {
    const otherServer = await startServerProcess(server);
    const { user, teammate, project, issue } = await createTeamWithIssue(server);
    const { events } = await connectTestSocket(otherServer, teammate);

    await patchIssue(user, issue, { columnId: project.columns.done.id });

    await expect
      .poll(() => events)
      .toContainEqual({
        name: "board:moved",
        payload: { issueId: issue.id, projectId: project.id },
      });
  });

  it("share rate limits", async () => {
    const otherServer = await startServerProcess(server);
    const user = await createTestUser(server);

    await runConcurrently(10, () => logIn(server, user, "wrong"));

    await logIn(otherServer, user).expect(429);
  });
});

describe("stopping a server process", () => {
  it("finishes a running request on SIGTERM and exits with 0", async () => {
    const { url, child, exit, logLines } = await startServerProcess(server);
    const { user, issue } = await createTeamWithIssue(server);
    await connectTestSocket({ url }, user);
    const api = createApiClient(url, user.accessToken);

    // The row lock keeps the request running until the shutdown has begun.
    const { response } = await server.database.transaction(async (transaction) => {
      await transaction.select().from(issues).where(eq(issues.id, issue.id)).for("update");
      const response = Promise.resolve(patchIssue({ ...user, api }, issue, { priority: "high" }));
      await expect.poll(() => countBlockedQueries(server.database)).toBe(1);
      child.kill("SIGTERM");
      await expect.poll(() => logLines.join()).toContain("shutting down");
      return { response };
    });

    expect((await response).status).toBe(200);
    expect(await exit).toEqual([0, null]);
  });

  it("loses no acknowledged create and duplicates none on retry after SIGKILL", async () => {
    const { url, child } = await startServerProcess(server);
    const { user, project } = await createTestTeam(server);
    const newIssues = Array.from({ length: 30 }, () => buildNewIssue(project));
    const api = createApiClient(url, user.accessToken);

    const requests = newIssues.map((newIssue) =>
      Promise.resolve(api.post("/issues").send(newIssue)),
    );
    await Promise.race(requests);
    child.kill("SIGKILL");
    const results = await Promise.allSettled(requests);
    const retries = await Promise.all(
      newIssues.map((newIssue) => user.api.post("/issues").send(newIssue)),
    );

    const acknowledgedRetries = retries.filter(
      (_retry, index) => results[index]?.status === "fulfilled",
    );
    expect(new Set(acknowledgedRetries.map(({ status }) => status))).toEqual(new Set([200]));
    expect((await fetchIssuePage(user)).items).toHaveLength(30);
  });
});
