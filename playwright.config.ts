import { defineConfig } from "@playwright/test";
import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(", ")} is on PATH. Install Chromium, or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/global-setup.ts",
  fullyParallel: true,
  // Each worker runs a browser and a server with its own connection pool.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testMatch: "*.screenshots.ts",
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: "benchmark", testDir: "benchmark", testMatch: "*.benchmark.ts", timeout: 300_000 },
  ],
});
