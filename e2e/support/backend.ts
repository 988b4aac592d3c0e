import assert from "node:assert/strict";

import { runQuery } from "../../dev/environment/databases";
import { startProxy } from "../../dev/environment/proxy";
import { SERVER_SETTINGS } from "../../dev/environment/server-settings";
import { loadConfig, startServer } from "../../server/src/index";
import { copyTemplate, removeDataSet } from "./data-set";

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** Starts the real server in this process, on its own copy of the sample data. */
export async function startBackend() {
  const templateName = process.env.E2E_TEMPLATE_NAME;
  const previewUrl = process.env.PREVIEW_URL;
  assert(templateName && previewUrl, "global-setup.ts must set E2E_TEMPLATE_NAME and PREVIEW_URL");

  const dataSet = await copyTemplate(templateName);
  const server = await startServer(
    loadConfig({
      ...SERVER_SETTINGS,
      DATABASE_URL: dataSet.databaseUrl,
      ATTACHMENT_DIRECTORY: dataSet.attachmentDirectory,
      PORT: "0",
      LOG_LEVEL: "error",
    }),
  );
  const apiUrl = `http://127.0.0.1:${server.port}`;

  return {
    apiUrl,
    /** Arranges what the API cannot, such as an expired session. */
    runQuery: (query: string, values?: unknown[]) => runQuery(dataSet.databaseUrl, query, values),
    /** Each device has a proxy of its own, so that one can go offline alone. */
    startProxy: () => startProxy({ port: 0, apiUrl, previewUrl }),
    async close() {
      await server.close();
      await removeDataSet(dataSet);
    },
  };
}
