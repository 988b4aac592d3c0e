import { concurrently } from "concurrently";

import { DEMO_LOGINS } from "../sample-data/logins";
import { prepareData } from "./prepare-data";
import { startProxy } from "./proxy";

const apiPort = Number(process.env.API_PORT || 4000);
const previewPort = Number(process.env.PREVIEW_PORT || 8080);
const metroPort = Number(process.env.METRO_PORT || 8081);
const previewMetroPort = Number(process.env.PREVIEW_METRO_PORT || 8082);

const serverVariables = await prepareData();
const apiUrl = `http://127.0.0.1:${apiPort}`;
const proxy = await startProxy({
  port: previewPort,
  apiUrl,
  previewUrl: `http://localhost:${previewMetroPort}`,
});

const { maya, tomas } = DEMO_LOGINS;
console.log(`
  Browser preview  ${proxy.url}
  Phone (Metro)    http://127.0.0.1:${metroPort}
  API              ${apiUrl}
  Database         ${new URL(serverVariables.DATABASE_URL).pathname.slice(1)}

  Sign in as ${maya.username} with the password ${maya.password}.
  The same password works for ${Object.keys(DEMO_LOGINS).join(", ")}.
  ${tomas.username} has two-step verification: see dev/sample-data/README.md.

  Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    {
      name: "server",
      command: "tsx watch --clear-screen=false src/main.ts",
      cwd: "server",
      // A phone reaches the server over the LAN, so it listens on every interface.
      env: {
        LOG_LEVEL: "warn",
        HOST: "0.0.0.0",
        ...process.env,
        ...serverVariables,
        PORT: apiPort,
      },
    },
    {
      name: "phone",
      command: `expo start dev/native --dev-client --scheme tessera --port ${metroPort}`,
      env: { EXPO_PUBLIC_DEV_API_PORT: apiPort },
    },
    { name: "preview", command: `expo start dev/preview --localhost --port ${previewMetroPort}` },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: ["auto"] },
);

// concurrently has already printed which command failed.
await result.catch(() => (process.exitCode = 1));
await proxy.close();
