import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { registerDevMenuItems } from "expo-dev-client";

import { createNativeAdapters } from "@/adapters/native/createNativeAdapters";
import { App } from "@/App";

import { FakePushService } from "../FakePushService";

// The dev server runs on the computer that runs Metro, at the address that the phone reached.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const pushService = new FakePushService();
const adapters = {
  ...createNativeAdapters(`http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`),
  pushService,
};

registerDevMenuItems([
  {
    name: "Send a sample push",
    shouldCollapse: true,
    callback: () => pushService.emitSample(adapters),
  },
]);

registerRootComponent(() => <App adapters={adapters} />);
