import type { LucideIcon } from "lucide-react-native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Ban from "lucide-react-native/icons/ban";
import Copy from "lucide-react-native/icons/copy";
import CopyCheck from "lucide-react-native/icons/copy-check";
import Hand from "lucide-react-native/icons/hand";

import type { LinkRelation } from "@/api/generated";
import type { Tone } from "@/styles/tones";

/** Each relation as read from the open issue, in the order that the picker lists them. */
export const LINK_RELATIONS: Record<LinkRelation, { label: string; tone: Tone; icon: LucideIcon }> =
  {
    blocks: { label: "Blocks", tone: "warning", icon: Hand },
    is_blocked_by: { label: "Is blocked by", tone: "danger", icon: Ban },
    relates_to: { label: "Relates to", tone: "info", icon: ArrowLeftRight },
    duplicates: { label: "Duplicates", tone: "neutral", icon: Copy },
    is_duplicated_by: { label: "Is duplicated by", tone: "neutral", icon: CopyCheck },
  };
