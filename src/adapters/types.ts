import type { EditorBridge } from "@10play/tentap-editor";
import type { ComponentType, ReactElement } from "react";

import type { Notification } from "@/api/generated";
import type { ConnectRealtime } from "@/api/realtime.types";
import type { ThemePreference } from "@/styles/theme";

/** Holds one secret string, encrypted by the operating system. */
export type TokenStorage = {
  load: () => Promise<string | null>;
  save: (value: string) => Promise<void>;
  clear: () => Promise<void>;
};

export type HapticKind = "selection" | "success" | "error";

export type SystemAdapter = {
  /** Applies the theme to native views such as the keyboard and the date picker. */
  setColorScheme: (preference: ThemePreference) => void;
  openSettings: () => Promise<void>;
};

/** Delivers the signed-in user's notifications from a push provider. */
export type PushService = {
  /** Called at each sign-in, and at each launch with a stored session. */
  register: () => Promise<void>;
  /** Returns the function that removes the listener. */
  onReceive: (listener: (notification: Notification) => void) => () => void;
  /** Called when the session ends. */
  unregister: () => Promise<void>;
};

export type PagerProps = {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  /** One keyed element per page. */
  children: ReactElement[];
};

export type DatePickerProps = {
  /** A calendar date, YYYY-MM-DD. */
  value: string;
  onSelect: (date: string) => void;
  /** Called when the platform shows the calendar as a dialog and the user dismisses it. */
  onCancel: () => void;
};

export type MediaSource = "photoCamera" | "videoCamera" | "photoLibrary" | "mediaLibrary" | "files";

export type PickedFile = {
  uri: string;
  name: string;
  mimeType: string;
  /** Some document providers do not report it. */
  sizeBytes?: number;
  /** The file in the form that this platform's FormData streams. */
  formPart: Blob;
};

/** A cancelled picker gives "picked" with no files. */
export type PickResult =
  { status: "picked"; files: PickedFile[] } | { status: "denied" } | { status: "failed" };

/** A signed URL changes, so the disk cache identifies the image by cacheKey. */
export type CachedImageSource = { uri: string; cacheKey: string };

export type ViewerImage = {
  label: string;
  original: CachedImageSource;
  thumbnail: CachedImageSource;
};

/** Keep all but `header` stable between renders, or the zoom is reset. */
export type ImageViewerProps = {
  images: ViewerImage[];
  imageIndex: number;
  onImageChange: (imageIndex: number) => void;
  onClose: () => void;
  /** Drawn over the top of the image. */
  header: ReactElement;
};

export type RichTextEditorProps = {
  editor: EditorBridge;
  /** Called when the system ends the process that runs the editor, which leaves it blank. */
  onTerminate: () => void;
};

/** What the entry point hands to the app: everything that differs between a phone and a test. */
export type Adapters = {
  /** The server's base URL. A sub-path and a trailing slash are allowed. */
  apiUrl: string;
  connectRealtime: ConnectRealtime;
  tokenStorage: TokenStorage;
  playHaptic: (kind: HapticKind) => void;
  system: SystemAdapter;
  /** Without one, notifications arrive only over the socket, while the app is open. */
  pushService?: PushService;
  Pager: ComponentType<PagerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Asks for the permission that source needs, then opens the system's picker. */
  pickFiles: (source: MediaSource) => Promise<PickResult>;
  /** Full screen, with zoom and paging. It is open while it is mounted. */
  ImageViewer: ComponentType<ImageViewerProps>;
  /** Hosts the web page of a tentap editor, and carries its messages. */
  RichTextEditor: ComponentType<RichTextEditorProps>;
};
