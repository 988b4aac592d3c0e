import { registerRootComponent } from "expo";

import { App } from "@/App";

import { PhoneFrame } from "./PhoneFrame";
import { previewAdapters } from "./previewAdapters";

const isDesktopViewport = window.matchMedia("(min-width: 600px)").matches;

registerRootComponent(() =>
  isDesktopViewport ? <PhoneFrame /> : <App adapters={previewAdapters} />,
);
