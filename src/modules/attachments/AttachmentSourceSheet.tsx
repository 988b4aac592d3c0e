import type { LucideIcon } from "lucide-react-native";
import Camera from "lucide-react-native/icons/camera";
import Folder from "lucide-react-native/icons/folder";
import Images from "lucide-react-native/icons/images";
import Video from "lucide-react-native/icons/video";
import { useState } from "react";

import { useAdapters } from "@/adapters/context";
import type { MediaSource, PickedFile } from "@/adapters/types";
import { LIMITS } from "@/api/limits.generated";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Sheet } from "@/components/Sheet";
import { SheetRow } from "@/components/SheetRow";
import { useColors } from "@/styles/theme";
import { showToast } from "@/utils/toast";

import { formatFileSize } from "./files";

/** `resource` completes "Allow access to …" and "Couldn’t open …". */
type SourceOption = { source: MediaSource; label: string; icon: LucideIcon; resource: string };

const PHOTO_CAMERA: SourceOption = {
  source: "photoCamera",
  label: "Take photo",
  icon: Camera,
  resource: "the camera",
};
const LIBRARY = { label: "Photo library", icon: Images, resource: "your photos" };

const IMAGE_OPTIONS: SourceOption[] = [PHOTO_CAMERA, { ...LIBRARY, source: "photoLibrary" }];
const ALL_OPTIONS: SourceOption[] = [
  PHOTO_CAMERA,
  { source: "videoCamera", label: "Record video", icon: Video, resource: "the camera" },
  { ...LIBRARY, source: "mediaLibrary" },
  { source: "files", label: "Choose file", icon: Folder, resource: "your files" },
];

type AttachmentSourceSheetProps = {
  isImageOnly?: boolean;
  /** Called after onClose, with at least one file. */
  onPick: (files: PickedFile[]) => void;
  onClose: () => void;
};

export function AttachmentSourceSheet({
  isImageOnly,
  onPick,
  onClose,
}: AttachmentSourceSheetProps) {
  const colors = useColors();
  const { pickFiles, system } = useAdapters();
  const [isPicking, setIsPicking] = useState(false);
  const [deniedResource, setDeniedResource] = useState<string>();

  async function openPicker({ source, resource }: SourceOption) {
    setIsPicking(true);
    const result = await pickFiles(source);
    if (result.status === "denied") return setDeniedResource(resource);

    onClose();
    if (result.status === "failed") {
      showToast({ message: `Couldn’t open ${resource}.`, tone: "error" });
    } else if (result.files.length > 0) {
      onPick(result.files);
    }
  }

  if (deniedResource) {
    return (
      <ConfirmSheet
        title={`Allow access to ${deniedResource}`}
        message={`Tessera uses ${deniedResource} only when you attach something. Turn access on in Settings, then try again.`}
        confirmLabel="Open Settings"
        cancelLabel="Not now"
        onConfirm={system.openSettings}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      title={isImageOnly ? "Insert image" : "Attach"}
      subtitle={`Up to ${formatFileSize(LIMITS.attachmentBytes)} each`}
      onClose={onClose}
    >
      {(isImageOnly ? IMAGE_OPTIONS : ALL_OPTIONS).map((option) => (
        <SheetRow
          key={option.source}
          label={option.label}
          leading={<option.icon size={20} color={colors.textSecondary} />}
          isDisabled={isPicking}
          onPress={() => openPicker(option)}
        />
      ))}
    </Sheet>
  );
}
