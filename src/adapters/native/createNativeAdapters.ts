import { Platform } from "react-native";

import type { Adapters } from "@/adapters/types";
import { connectSocket } from "@/api/realtime";

import { AndroidDatePicker } from "./AndroidDatePicker";
import { playHaptic } from "./haptics";
import { IosDatePicker } from "./IosDatePicker";
import { NativeImageViewer } from "./NativeImageViewer";
import { NativePager } from "./NativePager";
import { NativeRichTextEditor } from "./NativeRichTextEditor";
import { pickFiles } from "./pickFiles";
import { system } from "./system";
import { tokenStorage } from "./tokenStorage";

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    connectRealtime: connectSocket,
    tokenStorage,
    playHaptic,
    system,
    Pager: NativePager,
    DatePicker: Platform.OS === "android" ? AndroidDatePicker : IosDatePicker,
    pickFiles,
    ImageViewer: NativeImageViewer,
    RichTextEditor: NativeRichTextEditor,
  };
}
