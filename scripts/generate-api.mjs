// Generates the app's API types, endpoints and input limits from server/openapi.json.
import { readFile, writeFile } from "node:fs/promises";

import { generateEndpoints } from "@rtk-query/codegen-openapi";
import { format, resolveConfig } from "prettier";

const SCHEMA_PATH = "server/openapi.json";
const LIMITS_PATH = "src/api/limits.generated.ts";

await generateEndpoints({
  schemaFile: SCHEMA_PATH,
  apiFile: "./src/api/base.api.ts",
  apiImport: "baseApi",
  outputFile: "./src/api/generated.ts",
  exportName: "generatedApi",
  encodePathParams: true,
  prettierConfigFile: ".prettierrc.json",
});

const limits = JSON.parse(await readFile(SCHEMA_PATH, "utf8"))["x-limits"];
const source = `// Generated from ${SCHEMA_PATH} by "npm run generate:api".
export const LIMITS = ${JSON.stringify(limits, null, 2)};`;
const prettierOptions = { ...(await resolveConfig(LIMITS_PATH)), filepath: LIMITS_PATH };
await writeFile(LIMITS_PATH, await format(source, prettierOptions));
