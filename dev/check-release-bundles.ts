/** Checks the output of `expo export --source-maps`. Its argument is the output directory. */
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import { DEMO_LOGINS } from "./sample-data/logins";

const MAX_BUNDLE_BYTES = 8_000_000;
const NON_RELEASE_SOURCE_PATTERN = /^\/(dev|e2e|server|__tests__)\//;

type ExportMetadata = { fileMetadata: Record<"ios" | "android", { bundle: string }> };

const outputDirectory = process.argv[2] ?? "dist";

function readOutputFile(relativePath: string): Buffer {
  return readFileSync(path.join(outputDirectory, relativePath));
}

const { fileMetadata }: ExportMetadata = JSON.parse(readOutputFile("metadata.json").toString());

for (const platform of ["ios", "android"] as const) {
  const bundlePath = fileMetadata[platform].bundle;
  const bundle = readOutputFile(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(
    readOutputFile(`${bundlePath}.map`).toString(),
  );

  // Without this, a change in the format of the paths would make the next check pass vacuously.
  assert(sources.includes("/src/App.tsx"), `${platform} source map does not list /src/App.tsx`);
  const nonReleaseSources = sources.filter((source) => NON_RELEASE_SOURCE_PATTERN.test(source));
  assert.deepEqual(nonReleaseSources, [], `${platform} bundle contains ${nonReleaseSources}`);
  assert(
    !bundle.includes(DEMO_LOGINS.maya.password),
    `${platform} bundle contains a demo password`,
  );
  assert(
    bundle.length < MAX_BUNDLE_BYTES,
    `${platform} bundle has ${bundle.length} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );

  console.log(`${platform}: ${bundle.length} bytes, ${sources.length} modules, none from dev/`);
}
