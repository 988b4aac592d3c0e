import type { ViewStyle } from "react-native";

import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const AVATAR_SIZE = 32;
export const REPLY_AVATAR_SIZE = 26;

const AVATAR_GAP = 10;

export const rowLayout = {
  flexDirection: "row",
  gap: AVATAR_GAP,
  paddingHorizontal: 16,
  paddingVertical: 8,
} satisfies ViewStyle;

/** Stands where a row has no author. */
export const iconCircle = {
  width: AVATAR_SIZE,
  height: AVATAR_SIZE,
  alignItems: "center",
  justifyContent: "center",
  borderRadius: radii.round,
} satisfies ViewStyle;

export const useStyles = createThemedStyles((colors) => ({
  row: rowLayout,
  reply: { paddingLeft: rowLayout.paddingHorizontal + AVATAR_SIZE + AVATAR_GAP },
  highlight: { position: "absolute", inset: 0, backgroundColor: colors.warningSoft },
  content: { flex: 1, minWidth: 0, gap: 2 },
  body: { gap: 6 },
}));
