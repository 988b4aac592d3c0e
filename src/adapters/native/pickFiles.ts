import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from "react-native-image-picker";
import { PERMISSIONS, request, RESULTS } from "react-native-permissions";

import type { MediaSource, PickedFile, PickResult } from "@/adapters/types";

const MAX_SELECTION_COUNT = 10;

/** Without these, a HEIC photo can arrive unconverted and labelled image/jpg. */
const CONVERSION_OPTIONS = { quality: 0.8, assetRepresentationMode: "compatible" } as const;

function createPickedFile(
  uri: string,
  name: string,
  reportedType?: string,
  sizeBytes?: number,
): PickedFile {
  // Android fails a request whose file part has no type. The server detects the real one.
  const mimeType = reportedType || "application/octet-stream";
  // React Native's FormData streams the file at `uri`, although its types ask for a Blob.
  const formPart = { uri, name, type: mimeType } as unknown as Blob;
  return { uri, name, mimeType, sizeBytes, formPart };
}

function toPickResult({ errorCode, assets = [] }: ImagePickerResponse): PickResult {
  if (errorCode) return { status: errorCode === "permission" ? "denied" : "failed" };
  const files = assets.flatMap(({ uri, fileName, type, fileSize }) =>
    uri ? createPickedFile(uri, fileName ?? "attachment", type, fileSize) : [],
  );
  return { status: "picked", files };
}

async function captureMedia(mediaType: "photo" | "video"): Promise<PickResult> {
  // On iOS the picker shows a black preview in place of reporting a denial. Android hands over to
  // the camera app, which needs no permission as long as this app does not declare CAMERA.
  if (Platform.OS === "ios") {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.UNAVAILABLE) return { status: "failed" };
    if (permission !== RESULTS.GRANTED) return { status: "denied" };
  }
  return toPickResult(await launchCamera({ ...CONVERSION_OPTIONS, mediaType }));
}

/** The system's photo picker runs outside the app, so it needs no permission. */
async function pickFromLibrary(mediaType: "photo" | "mixed"): Promise<PickResult> {
  const options = { ...CONVERSION_OPTIONS, mediaType, selectionLimit: MAX_SELECTION_COUNT };
  return toPickResult(await launchImageLibrary(options));
}

async function pickDocuments(): Promise<PickResult> {
  const { assets } = await getDocumentAsync({ multiple: true });
  const files = (assets ?? []).map(({ uri, name, mimeType, size }) =>
    createPickedFile(uri, name, mimeType, size),
  );
  return { status: "picked", files };
}

const PICKERS: Record<MediaSource, () => Promise<PickResult>> = {
  photoCamera: () => captureMedia("photo"),
  videoCamera: () => captureMedia("video"),
  photoLibrary: () => pickFromLibrary("photo"),
  mediaLibrary: () => pickFromLibrary("mixed"),
  files: pickDocuments,
};

export function pickFiles(source: MediaSource): Promise<PickResult> {
  return PICKERS[source]().catch(() => ({ status: "failed" }));
}
