import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import ChevronsDown from "lucide-react-native/icons/chevrons-down";
import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import Equal from "lucide-react-native/icons/equal";

import type { Priority } from "@/api/generated";
import { useColors } from "@/styles/theme";

const PRIORITY_ICONS = {
  highest: { Icon: ChevronsUp, color: "danger" },
  high: { Icon: ChevronUp, color: "priorityHigh" },
  medium: { Icon: Equal, color: "warning" },
  low: { Icon: ChevronDown, color: "info" },
  lowest: { Icon: ChevronsDown, color: "textSecondary" },
} as const;

type PriorityIconProps = { priority: Priority; size?: number };

export function PriorityIcon({ priority, size = 16 }: PriorityIconProps) {
  const colors = useColors();
  const { Icon, color } = PRIORITY_ICONS[priority];
  return <Icon size={size} color={colors[color]} strokeWidth={2.5} />;
}
