import type { MediaSource, PickedFile, PickResult } from "@/adapters/types";

import { PREVIEW_MEDIA_DENIED_KEY } from "../constants";

const ACCEPTED_TYPES: Record<MediaSource, string> = {
  photoCamera: "image/*",
  videoCamera: "video/*",
  photoLibrary: "image/*",
  mediaLibrary: "image/*,video/*",
  files: "",
};

function toPickedFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
    formPart: file,
  };
}

/** Opens the browser's file chooser for every source. */
export async function pickPreviewFiles(source: MediaSource): Promise<PickResult> {
  if (source !== "files" && localStorage.getItem(PREVIEW_MEDIA_DENIED_KEY)) {
    return { status: "denied" };
  }

  const input = document.createElement("input");
  input.type = "file";
  input.multiple = true;
  input.accept = ACCEPTED_TYPES[source];
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return { status: "picked", files: Array.from(input.files ?? [], toPickedFile) };
}
