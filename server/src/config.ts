import path from "node:path";
import { z } from "zod";

const environmentSchema = z.object({
  DATABASE_URL: z.string({ error: "is required" }).regex(/^postgres(ql)?:\/\//, {
    error: "must be a URL such as postgres://user:password@host:5432/database",
  }),
  SECRET_KEY: z.string({ error: "is required" }).min(32, "must have at least 32 characters"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  ATTACHMENT_DIRECTORY: z.string().default("attachments"),
  ADMIN_CONTACT_EMAIL: z.email().optional(),
  TRUST_PROXY: z.coerce
    .number({ error: "must be the number of reverse proxies in front of the server" })
    .int()
    .min(0)
    .default(0),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

type Environment = Record<string, string | undefined>;

export type Config = ReturnType<typeof loadConfig>;

export class ConfigError extends Error {}

/** Throws a `ConfigError` that names each invalid variable. */
export function loadConfig(environment: Environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    secretKey: variables.SECRET_KEY,
    port: variables.PORT,
    host: variables.HOST,
    attachmentDirectory: path.resolve(variables.ATTACHMENT_DIRECTORY),
    adminContactEmail: variables.ADMIN_CONTACT_EMAIL ?? null,
    trustedProxyCount: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
  };
}

/** For commands that need only the database. */
export function loadDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

function parseEnvironment<Variables>(schema: z.ZodType<Variables>, environment: Environment) {
  // `NAME=` in an environment file means "not set".
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const messages = result.error.issues.map(({ path, message }) => `${path.join()}: ${message}`);
    throw new ConfigError(`Invalid configuration. ${messages.join("; ")}`);
  }
  return result.data;
}
