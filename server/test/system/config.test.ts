import { describe, expect, it } from "vitest";
import { loadConfig, loadDatabaseUrl } from "../../src/config.js";

const DATABASE_URL = "postgres://127.0.0.1/tessera";
const environment = { DATABASE_URL, SECRET_KEY: "x".repeat(32) };

describe("loadConfig", () => {
  it("listens on loopback and trusts no proxy by default", () => {
    expect(loadConfig(environment)).toMatchObject({ host: "127.0.0.1", trustedProxyCount: 0 });
  });

  it("names every missing variable", () => {
    expect(() => loadConfig({})).toThrow(/DATABASE_URL: is required; SECRET_KEY: is required/);
  });

  it("treats an empty variable as not set", () => {
    expect(loadConfig({ ...environment, PORT: "" }).port).toBe(3000);
  });

  it.each([
    ["DATABASE_URL", "tessera"],
    ["SECRET_KEY", "short"],
    ["PORT", "http"],
    ["ADMIN_CONTACT_EMAIL", "admin"],
    ["TRUST_PROXY", "true"],
  ])("rejects %s=%s", (name, value) => {
    expect(() => loadConfig({ ...environment, [name]: value })).toThrow(name);
  });
});

describe("loadDatabaseUrl", () => {
  it("needs no SECRET_KEY", () => {
    expect(loadDatabaseUrl({ DATABASE_URL })).toBe(DATABASE_URL);
  });
});
