import { registerRootComponent } from "expo";

import { App } from "@/App";

import { PhoneFrame } from "./PhoneFrame";
import { previewAdapters, pushService } from "./previewAdapters";

declare global {
  interface Window {
    emitSamplePush: () => Promise<void>;
  }
}

window.emitSamplePush = () => pushService.emitSample(previewAdapters);

const isDesktopViewport = window.matchMedia("(min-width: 600px)").matches;

registerRootComponent(() =>
  isDesktopViewport ? <PhoneFrame /> : <App adapters={previewAdapters} />,
);
