import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { createNativeAdapters } from "@/adapters/native/createNativeAdapters";
import { App } from "@/App";

// The dev server runs on the computer that runs Metro, at the address that the phone reached.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const adapters = createNativeAdapters(`http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`);

registerRootComponent(() => <App adapters={adapters} />);
