import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { logIn } from "../support/auth.js";
import { buildNewIssue, createTestTeam } from "../support/factories.js";
import { operations } from "../support/operations.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer({ ADMIN_CONTACT_EMAIL: "admin@example.com" });
afterAll(server.close);
const { user, project } = await createTestTeam(server);

const fillPath = (path: string, value: string = randomUUID()) => path.replace(/\{\w+\}/g, value);

describe("every route in openapi.json", () => {
  it("requires an access token unless it is listed here", () => {
    const publicPaths = operations.filter(({ isPublic }) => isPublic).map(({ path }) => path);

    expect(publicPaths.sort()).toEqual([
      "/attachments/{id}/content",
      "/auth/2fa",
      "/auth/login",
      "/auth/logout",
      "/auth/refresh",
      "/health",
      "/server-info",
      "/socket.io/",
    ]);
  });

  it.for(operations.filter(({ isPublic }) => !isPublic))(
    "$operationId returns 401 without a token",
    async ({ method, path }) => {
      await server.api[method](fillPath(path)).expect(401);
    },
  );

  it.for(operations.filter(({ path }) => path.includes("{")))(
    "$operationId returns 400 for a malformed id",
    async ({ method, path }) => {
      await user.api[method](fillPath(path, "1'")).expect(400);
    },
  );

  it.for(operations.filter(({ hasJsonBody }) => hasJsonBody))(
    "$operationId returns 400 without a body",
    async ({ method, path }) => {
      await user.api[method](fillPath(path)).expect(400);
    },
  );
});

describe("public routes", () => {
  it("returns the administrator's contact", async () => {
    await server.api.get("/server-info").expect(200, { adminContactEmail: "admin@example.com" });
  });

  it("reports health", async () => {
    await server.api.get("/health").expect(200, { status: "ok" });
  });
});

describe("a request from another origin", () => {
  it("gets no CORS permission", async () => {
    const { headers } = await server.api.get("/health").set("Origin", "https://example.com");

    expect(headers).not.toHaveProperty("access-control-allow-origin");
  });
});

describe("error responses", () => {
  it("returns not_found for an unknown route", async () => {
    expect((await user.api.get("/unknown").expect(404)).body.code).toBe("not_found");
  });

  it("returns validation_failed for malformed JSON", async () => {
    const { body } = await user.api.post("/issues").type("json").send("{").expect(400);

    expect(body.code).toBe("validation_failed");
  });

  it("returns validation_failed for a malformed escape in the path", async () => {
    expect((await user.api.get("/issues/%E0%A4%A").expect(400)).body.code).toBe(
      "validation_failed",
    );
  });

  it("returns payload_too_large for a body over 1 MB", async () => {
    const { body } = await user.api
      .post("/issues")
      .send({ title: "x".repeat(1024 * 1024) })
      .expect(413);

    expect(body.code).toBe("payload_too_large");
  });
});

describe("logs", () => {
  it("record a request without its password, token or query string", async () => {
    await logIn(server, user);
    await user.api.get("/issues/counts").query({ search: "confidential" });

    await expect.poll(() => server.logLines.at(-1)).toContain('"path":"/issues/counts"');
    for (const secret of [user.password, user.accessToken, "confidential"]) {
      expect(server.logLines.join()).not.toContain(secret);
    }
  });

  it("record a failed query without its values", async () => {
    const { database } = server;
    await database.execute(sql`alter table issues add constraint always_fails check (false)`);
    onTestFinished(
      async () =>
        void (await database.execute(sql`alter table issues drop constraint always_fails`)),
    );

    await user.api
      .post("/issues")
      .send(buildNewIssue(project, { title: "confidential" }))
      .expect(500, { code: "internal_error", message: "Internal server error" });

    expect(server.logLines.join()).toContain("always_fails");
    expect(server.logLines.join()).not.toContain("confidential");
  });
});
