import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import supertest from "supertest";
import { onTestFinished } from "vitest";
import type { TestServer } from "./test-server.js";

/** Starts a second server, as a child process on the same database. It is killed when the test ends. */
export async function startServerProcess({ config }: TestServer) {
  const child = spawn(process.execPath, ["--import", "tsx", "src/main.ts"], {
    env: {
      ...process.env,
      DATABASE_URL: config.databaseUrl,
      SECRET_KEY: config.secretKey,
      ATTACHMENT_DIRECTORY: config.attachmentDirectory,
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  const exit = once(child, "exit");

  const logLines: string[] = [];
  const port = await new Promise((resolve) => {
    createInterface(child.stdout).on("line", (line) => {
      logLines.push(line);
      const entry = JSON.parse(line);
      if (entry.port) resolve(entry.port);
    });
  });
  const url = `http://127.0.0.1:${port}`;
  return { url, api: supertest(url), child, exit, logLines };
}
