import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen } from "@testing-library/react-native";

import { createNativeAdapters } from "@/adapters/native/createNativeAdapters";
import { App } from "@/App";

import { FakeRealtimeEmitter } from "../../dev/FakeRealtimeEmitter";
import { addDefaultRoutes } from "./defaultRoutes";
import { createSession, maya, operations } from "./factories";
import { createMockServer } from "./mockServer";

// Fake timers let a test pass retries and delays at once, and leave no timer behind it.
beforeEach(async () => {
  jest.useFakeTimers();
  // The HTML renderer's profiler warns about any render while performance.now() is near zero.
  jest.advanceTimersByTime(1000);
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Runs the timers that are due within durationMs, and the promises that they start. */
export function advanceTime(durationMs = 1000) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Creates the server and the phone's native adapters. With `user: null` nobody is signed in. */
export async function createTestDevice({
  user = maya,
  projects = [operations],
  issues = [],
  adapters: adapterOverrides = {},
} = {}) {
  const server = createMockServer();
  const data = { user: user ?? maya, projects, issues };
  addDefaultRoutes(server, data);

  const realtime = new FakeRealtimeEmitter();
  const adapters = {
    ...createNativeAdapters("https://tessera.test"),
    connectRealtime: realtime.connectRealtime,
    ...adapterOverrides,
  };
  if (user) await adapters.tokenStorage.save(JSON.stringify(createSession(user)));
  else await adapters.tokenStorage.clear();

  return { server, data, realtime, adapters };
}

/** Launches the app on a device and lets it settle. */
export async function launchApp({ adapters }) {
  render(<App adapters={adapters} />);
  await advanceTime(0);
  await advanceTime();
}

/** Launches the app again on the same storage, as after the system has ended it. */
export async function restartApp(device) {
  await advanceTime();
  screen.unmount();
  await launchApp(device);
}

/** createTestDevice and launchApp in one step, for a test that needs no routes of its own first. */
export async function renderApp(options = {}) {
  const device = await createTestDevice(options);
  await launchApp(device);
  return device;
}
