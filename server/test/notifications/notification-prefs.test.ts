import { afterAll, describe, it } from "vitest";
import { createTestTeam, createTestUser } from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
afterAll(server.close);

const ALL_ENABLED = {
  assigned: true,
  status_changed: true,
  commented: true,
  mentioned: true,
  due_changed: true,
};

describe("/notification-prefs", () => {
  it("enables every event by default", async () => {
    const { api } = await createTestUser(server);

    await api.get("/notification-prefs").expect(200, ALL_ENABLED);
  });

  it("keeps both of two concurrent changes", async () => {
    const { api } = await createTestUser(server);

    await Promise.all([
      api.patch("/notification-prefs").send({ commented: false }).expect(200),
      api.patch("/notification-prefs").send({ due_changed: false }).expect(200),
    ]);

    await api
      .get("/notification-prefs")
      .expect(200, { ...ALL_ENABLED, commented: false, due_changed: false });
  });

  it("accepts an empty patch", async () => {
    const { api } = await createTestUser(server);

    await api.patch("/notification-prefs").send({}).expect(200, ALL_ENABLED);
  });

  it("changes only the caller's preferences", async () => {
    const { user, teammate } = await createTestTeam(server);

    await user.api.patch("/notification-prefs").send({ userId: teammate.id, assigned: false });

    await teammate.api.get("/notification-prefs").expect(200, ALL_ENABLED);
  });
});
