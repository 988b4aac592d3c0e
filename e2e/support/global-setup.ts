import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import sirv from "sirv";
import { createTemplate, removeDataSet } from "./data-set";

const REPOSITORY_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
const EXPORT_DIRECTORY = fileURLToPath(new URL("../../dev/preview/dist", import.meta.url));

/** Hands its results to the workers in the environment, and returns the global teardown. */
export default async function setUpRun() {
  const previewServer = process.env.PREVIEW_URL ? null : await exportAndServePreview();
  const template = await createTemplate();
  process.env.E2E_TEMPLATE_NAME = template.name;

  return async () => {
    previewServer?.close();
    await removeDataSet(template);
  };
}

async function exportAndServePreview() {
  await promisify(execFile)(
    "npx",
    ["expo", "export", "--platform", "web", "--output-dir", "dist", "dev/preview"],
    { cwd: REPOSITORY_DIRECTORY },
  );
  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return server;
}
