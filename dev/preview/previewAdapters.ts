import type { Adapters } from "@/adapters/types";
import { connectSocket } from "@/api/realtime";

import { API_PATH, PREVIEW_SESSION_KEY } from "../constants";
import { FakePushService } from "../FakePushService";
import { pickPreviewFiles } from "./pickPreviewFiles";
import { PreviewDatePicker } from "./PreviewDatePicker";
import { PreviewImageViewer } from "./PreviewImageViewer";
import { PreviewPager } from "./PreviewPager";
import { PreviewRichTextEditor } from "./PreviewRichTextEditor";

export const pushService = new FakePushService();

export const previewAdapters: Adapters = {
  apiUrl: `${window.location.origin}${API_PATH}`,
  connectRealtime: connectSocket,
  tokenStorage: {
    load: async () => localStorage.getItem(PREVIEW_SESSION_KEY),
    save: async (value) => localStorage.setItem(PREVIEW_SESSION_KEY, value),
    clear: async () => localStorage.removeItem(PREVIEW_SESSION_KEY),
  },
  // What a browser cannot do is logged, so that a developer or a test can observe it.
  playHaptic: (kind) => console.debug(`playHaptic: ${kind}`),
  system: {
    setColorScheme: (preference) => {
      document.documentElement.style.colorScheme =
        preference === "system" ? "light dark" : preference;
    },
    openSettings: async () => console.debug("openSettings"),
  },
  pushService,
  Pager: PreviewPager,
  DatePicker: PreviewDatePicker,
  pickFiles: pickPreviewFiles,
  ImageViewer: PreviewImageViewer,
  RichTextEditor: PreviewRichTextEditor,
};
