import { randomUUID } from "node:crypto";
import { io } from "socket.io-client";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { startServer } from "../../src/server.js";
import { createTeamWithIssue, createTestUser } from "../support/factories.js";
import { patchIssue } from "../support/issues.js";
import { runMaintenanceQuery } from "../support/test-database.js";
import { startTestServer } from "../support/test-server.js";
import { connectTestSocket } from "../support/test-socket.js";

const server = await startTestServer();
afterAll(server.close);

/** Drops the connections of this file's database and refuses new ones while `run` runs. */
async function runDuringOutage(run = async () => {}) {
  const { databaseName } = server;
  await runMaintenanceQuery(`alter database ${databaseName} allow_connections false`);
  try {
    await runMaintenanceQuery(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${databaseName}' and backend_type = 'client backend'`,
    );
    await run();
  } finally {
    await runMaintenanceQuery(`alter database ${databaseName} allow_connections true`);
  }
}

describe("while PostgreSQL is unavailable", () => {
  it("answers 503, so that no client ends its session", async () => {
    const { api, refreshToken } = await createTestUser(server);

    await runDuringOutage(async () => {
      await api.get("/health").expect(503);
      await api.get("/issues").expect(503);
      await api.post("/auth/refresh").send({ refreshToken }).expect(503);
      await api.post("/auth/login").send({ identifier: "a", password: "b" }).expect(503);
    });
  });

  it("lets a socket retry until it can be authenticated", async () => {
    const { accessToken: token } = await createTestUser(server);
    const socket = io(server.url, {
      transports: ["websocket"],
      auth: { token },
      autoConnect: false,
    });
    onTestFinished(() => void socket.close());

    await runDuringOutage(
      () => new Promise((resolve) => socket.connect().once("disconnect", () => resolve())),
    );

    await expect.poll(() => socket.connected).toBe(true);
  });
});

describe("after PostgreSQL has returned", () => {
  it("serves requests again", async () => {
    const user = await createTestUser(server);

    await runDuringOutage();

    await user.api.get("/issues").expect(200);
  });

  it("delivers events between servers again", async () => {
    const otherServer = await startServer({ ...server.config, logLevel: "silent" });
    onTestFinished(otherServer.close);
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const { events } = await connectTestSocket(
      { url: `http://127.0.0.1:${otherServer.port}` },
      teammate,
    );

    await runDuringOutage();

    // The adapter listens again after a random delay, so the edit repeats until an event arrives.
    const editAndCountEvents = async () => {
      await patchIssue(user, issue, { title: randomUUID() });
      return events.length;
    };
    await expect.poll(editAndCountEvents, { interval: 200 }).toBeGreaterThan(0);
  });
});
