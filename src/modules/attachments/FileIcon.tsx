import type { LucideIcon } from "lucide-react-native";
import FileImage from "lucide-react-native/icons/file-image";
import FilePlay from "lucide-react-native/icons/file-play";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import Presentation from "lucide-react-native/icons/presentation";

import type { ColorName } from "@/styles/colors";
import { useColors } from "@/styles/theme";

const FILE_TYPES: { mimeTypePattern: RegExp; icon: LucideIcon; color: ColorName }[] = [
  { mimeTypePattern: /pdf/, icon: FileText, color: "danger" },
  { mimeTypePattern: /^image/, icon: FileImage, color: "primary" },
  { mimeTypePattern: /^video/, icon: FilePlay, color: "primary" },
  {
    mimeTypePattern: /spreadsheet|excel|csv|tab-separated/,
    icon: FileSpreadsheet,
    color: "success",
  },
  { mimeTypePattern: /presentation|powerpoint/, icon: Presentation, color: "warning" },
  { mimeTypePattern: /word|opendocument|rtf/, icon: FileText, color: "info" },
];

type FileIconProps = { mimeType: string };

export function FileIcon({ mimeType }: FileIconProps) {
  const colors = useColors();
  const { icon: Icon = FileText, color = "textSecondary" } =
    FILE_TYPES.find(({ mimeTypePattern }) => mimeTypePattern.test(mimeType)) ?? {};
  return <Icon size={24} strokeWidth={1.75} color={colors[color]} />;
}
