import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type CameraOptions,
  type ImagePickerResponse,
} from "react-native-image-picker";
import { PERMISSIONS, request, RESULTS } from "react-native-permissions";

import type { MediaSource, PickedFile, PickResult } from "@/adapters/types";
import { toCalendarDate } from "@/utils/dates";

const MAX_SELECTION_COUNT = 10;
/** Matches up to the end of a UUID, as in "rn_image_picker_lib_temp_<UUID>.jpg". */
const GENERATED_NAME_PATTERN = /^.*[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;

/** Without these, a HEIC photo can arrive unconverted and labelled image/jpg. */
const CONVERSION_OPTIONS = { quality: 0.8, assetRepresentationMode: "compatible" } as const;

/**
 * A recording is not saved anywhere else, so one above the attachment limit would be lost. At full
 * quality that takes about 10 seconds, and Android's only other quality is too low to be of use.
 */
const RECORDING_OPTIONS = Platform.select<Partial<CameraOptions>>({
  ios: { videoQuality: "medium", durationLimit: 180 },
  default: { durationLimit: 10 },
});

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

/** Replaces a name that the picker has generated, which teammates would otherwise see. */
function getMediaName({ fileName = "", type = "" }: Asset): string {
  const readableName = `${type.startsWith("video/") ? "Video" : "Photo"} ${toCalendarDate(new Date())}`;
  return fileName.replace(GENERATED_NAME_PATTERN, readableName) || readableName;
}

function toPickResult({ errorCode, assets = [] }: ImagePickerResponse): PickResult {
  if (errorCode) return { status: errorCode === "permission" ? "denied" : "failed" };
  const files = assets.flatMap((asset) =>
    asset.uri ? createPickedFile(asset.uri, getMediaName(asset), asset.type, asset.fileSize) : [],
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
  return toPickResult(
    await launchCamera({ ...CONVERSION_OPTIONS, ...RECORDING_OPTIONS, mediaType }),
  );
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
