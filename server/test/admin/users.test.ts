import { TOTP } from "otpauth";
import { afterAll, describe, expect, test } from "vitest";
import { createTestUser } from "../support/factories.js";
import { buildFailure, createAdminClient } from "../support/test-admin.js";
import { startTestServer } from "../support/test-server.js";
import { connectTestSocket } from "../support/test-socket.js";

const server = await startTestServer();
afterAll(server.close);
const admin = createAdminClient(server.config.databaseUrl);

const { id: organisation } = await admin.runJson("organisation create", { name: "Harbour" });

function logIn(identifier: string, password: string) {
  return server.api.post("/auth/login").send({ identifier, password });
}

function buildUserFlags(username: string, overrides = {}) {
  return { organisation, username, email: `${username}@example.com`, name: "Ana", ...overrides };
}

describe("user create", () => {
  test("prints a password that signs in", async () => {
    const { id, password } = await admin.runJson("user create", buildUserFlags("ana"));

    const { body } = await logIn("ana", password).expect(200);

    expect(body.user.id).toBe(id);
  });

  test("ignores case and outer spaces", async () => {
    const flags = {
      organisation: " harbour ",
      username: " Bo ",
      email: " Bo@Example.COM ",
      name: " Bo Li ",
    };

    expect(await admin.runJson("user create", flags)).toMatchObject({
      orgId: organisation,
      username: "bo",
      email: "bo@example.com",
      displayName: "Bo Li",
    });
  });

  test.each(["username", "email"] as const)("refuses another user's %s", async (field) => {
    const existingUser = await createTestUser(server);
    const flags = buildUserFlags("cy", { [field]: existingUser[field].toUpperCase() });

    expect(await admin.run("user create", flags)).toEqual(
      buildFailure(`${field} "${existingUser[field]}" is already in use`),
    );
  });

  test.each([
    ["email", "ana.example.com"],
    ["username", "ana@example.com"],
    ["username", "ana li"],
  ])("refuses the %s %j", async (flag, value) => {
    await expect(
      admin.runJson("user create", buildUserFlags("di", { [flag]: value })),
    ).rejects.toThrow(`--${flag} must be`);
  });

  test("refuses an organisation name that several organisations have", async () => {
    await admin.runJson("organisation create", { name: "Twin" });
    await admin.runJson("organisation create", { name: "Twin" });

    expect(await admin.run("user create", buildUserFlags("ed", { organisation: "Twin" }))).toEqual(
      buildFailure('several organisations are named "Twin"; pass the id instead'),
    );
  });
});

test("user list prints one organisation's users without credentials", async () => {
  const { id, orgId, username, email, displayName } = await createTestUser(server);

  expect(await admin.runJson("user list", { organisation: orgId })).toEqual([
    {
      id,
      orgId,
      username,
      email,
      displayName,
      isActive: true,
      twoFactorEnabled: false,
      avatarUrl: null,
    },
  ]);
});

describe("user update", () => {
  const avatarUrl = "https://example.com/ana.png";

  test("changes only the given fields", async () => {
    const user = await createTestUser(server);

    await admin.runJson("user update", { user: user.email, "avatar-url": avatarUrl });

    expect((await user.api.get("/me")).body).toMatchObject({
      avatarUrl,
      displayName: user.displayName,
    });
  });

  test("removes the picture when --avatar-url is empty", async () => {
    const user = await createTestUser(server, { avatarUrl });

    await admin.runJson("user update", { user: user.username, "avatar-url": "" });

    expect((await user.api.get("/me")).body.avatarUrl).toBeNull();
  });

  test("names the options when none is given", async () => {
    const user = await createTestUser(server);

    expect(await admin.run("user update", { user: user.username })).toEqual(
      buildFailure("nothing to update; pass --email or --username or --name or --avatar-url"),
    );
  });
});

test("user reset-password replaces the password", async () => {
  const user = await createTestUser(server);

  const { password } = await admin.runJson("user reset-password", { user: user.username });

  await logIn(user.username, user.password).expect(400);
  await logIn(user.username, password).expect(200);
});

test("user reset-2fa lets the password alone sign in", async () => {
  const { api, username, password } = await createTestUser(server);
  const { secret } = (await api.post("/auth/2fa/setup").send({ password })).body;
  await api
    .post("/auth/2fa/enable")
    .send({ code: new TOTP({ secret }).generate() })
    .expect(200);

  await admin.runJson("user reset-2fa", { user: username });

  expect((await logIn(username, password)).body).toHaveProperty("accessToken");
});

test("user deactivate blocks sign-in until user reactivate", async () => {
  const { username, password } = await createTestUser(server);

  await admin.runJson("user deactivate", { user: username });
  await logIn(username, password).expect(400);

  await admin.runJson("user reactivate", { user: username });
  await logIn(username, password).expect(200);
});

describe.each(["reset-password", "reset-2fa", "deactivate"])("user %s", (verb) => {
  test("revokes the user's tokens", async () => {
    const { api, username, refreshToken } = await createTestUser(server);

    await admin.runJson(`user ${verb}`, { user: username });

    await api.get("/me").expect(401);
    await server.api.post("/auth/refresh").send({ refreshToken }).expect(401);
  });

  test("closes the user's sockets", async () => {
    const user = await createTestUser(server);
    const { socket } = await connectTestSocket(server, user);

    await admin.runJson(`user ${verb}`, { user: user.username });

    await expect.poll(() => socket.connected).toBe(false);
  });
});
