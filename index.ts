import { registerRootComponent } from "expo";
import { createElement } from "react";

import { createNativeAdapters } from "@/adapters/native/createNativeAdapters";
import { requireApiUrl } from "@/adapters/native/requireApiUrl";
import { App } from "@/App";

const adapters = createNativeAdapters(requireApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { adapters }));
