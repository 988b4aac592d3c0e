import { io } from "socket.io-client";
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { startServer } from "../../src/server.js";
import { createTeamWithIssue, createTestUser } from "../support/factories.js";
import { patchIssue } from "../support/issues.js";
import { runMaintenanceQuery } from "../support/test-database.js";
import { startTestServer } from "../support/test-server.js";
import { connectTestSocket } from "../support/test-socket.js";

const server = await startTestServer();
afterAll(server.close);

// After the previous test's outage, the server refuses sockets until it listens again.
beforeEach(async () => {
  const user = await createTestUser(server);
  await vi.waitFor(() => connectTestSocket(server, user), { timeout: 15_000 });
});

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

  it("closes open sockets, which would miss events and revocations", async () => {
    const { socket } = await connectTestSocket(server, await createTestUser(server));

    await runDuringOutage(() => expect.poll(() => socket.connected).toBe(false));
  });

  it("can be shut down", async () => {
    const otherServer = await startServer({ ...server.config, logLevel: "silent" });

    await runDuringOutage(() => expect(otherServer.close()).resolves.toBeUndefined());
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

  it("delivers the first event after a socket has reconnected to another server", async () => {
    const otherServer = await startServer({ ...server.config, logLevel: "silent" });
    onTestFinished(otherServer.close);
    const { user, teammate, issue } = await createTeamWithIssue(server);
    const { socket, events } = await connectTestSocket(
      { url: `http://127.0.0.1:${otherServer.port}` },
      teammate,
    );
    socket.io.reconnection(true).reconnectionDelay(50);

    await runDuringOutage(() => expect.poll(() => socket.connected).toBe(false));
    await expect.poll(() => socket.connected).toBe(true);
    await patchIssue(user, issue, { priority: "high" }).expect(200);

    await expect.poll(() => events).toMatchObject([{ name: "issue:updated" }]);
  });
});
