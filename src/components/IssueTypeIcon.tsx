import Bookmark from "lucide-react-native/icons/bookmark";
import Bug from "lucide-react-native/icons/bug";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import SquareCheck from "lucide-react-native/icons/square-check";
import Zap from "lucide-react-native/icons/zap";

import type { IssueType } from "@/api/generated";
import { useColors } from "@/styles/theme";

const TYPE_ICONS = {
  bug: { Icon: Bug, color: "danger" },
  story: { Icon: Bookmark, color: "success" },
  task: { Icon: SquareCheck, color: "info" },
  subtask: { Icon: CornerDownRight, color: "textSecondary" },
  epic: { Icon: Zap, color: "primary" },
} as const;

type IssueTypeIconProps = { icon: IssueType["icon"]; size?: number };

export function IssueTypeIcon({ icon, size = 15 }: IssueTypeIconProps) {
  const colors = useColors();
  const { Icon, color } = TYPE_ICONS[icon];
  return <Icon size={size} color={colors[color]} />;
}
