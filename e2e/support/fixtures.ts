import { test as base, expect, type Page } from "@playwright/test";

import type { RunningProxy } from "../../dev/environment/proxy";
import { createApiClient, type ApiClient } from "./api-client";
import { startBackend, type Backend } from "./backend";
import { ConsoleMonitor } from "./console-monitor";
import { signIn, type Login } from "./session";

export { expect };

const SAFE_AREA_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** A device's connection to the API. The page itself still loads while disconnected. */
type Network = { disconnect: () => void; reconnect: () => void };

type Fixtures = {
  backend: Backend;
  deviceProxy: RunningProxy;
  network: Network;
  consoleMonitor: ConsoleMonitor;
  createApi: (login: Login) => Promise<ApiClient>;
  /** Opens another signed-in phone, with its own storage and network. */
  openDevice: (login: Login, issueKey?: string) => Promise<{ page: Page; network: Network }>;
};

function getNetwork(proxy: RunningProxy): Network {
  return { disconnect: proxy.disconnectApi, reconnect: proxy.reconnectApi };
}

async function preparePage(page: Page, consoleMonitor: ConsoleMonitor): Promise<void> {
  consoleMonitor.watchPage(page);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
}

export const test = base.extend<Fixtures>({
  backend: async ({}, use) => {
    const backend = await startBackend();
    await use(backend);
    await backend.close();
  },

  deviceProxy: async ({ backend }, use) => {
    const proxy = await backend.startProxy();
    await use(proxy);
    await proxy.close();
  },

  baseURL: ({ deviceProxy }, use) => use(deviceProxy.url),

  network: ({ deviceProxy }, use) => use(getNetwork(deviceProxy)),

  consoleMonitor: async ({}, use) => {
    const consoleMonitor = new ConsoleMonitor();
    await use(consoleMonitor);
    expect(consoleMonitor.getUnexpectedMessages(), "browser errors and warnings").toEqual([]);
  },

  page: async ({ page, consoleMonitor }, use) => {
    await preparePage(page, consoleMonitor);
    await use(page);
  },

  createApi: ({ request, backend }, use) =>
    use((login) => createApiClient(request, backend.apiUrl, login)),

  openDevice: async ({ browser, backend, consoleMonitor }, use) => {
    const resources: { close: () => Promise<void> }[] = [];
    await use(async (login, issueKey) => {
      const proxy = await backend.startProxy();
      const context = await browser.newContext({ baseURL: proxy.url });
      resources.push(context, proxy);
      const page = await context.newPage();
      await preparePage(page, consoleMonitor);
      await signIn(page, login, issueKey);
      return { page, network: getNetwork(proxy) };
    });
    for (const resource of resources) await resource.close();
  },
});
