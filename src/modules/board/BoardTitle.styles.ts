import { MIN_TARGET_SIZE } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";
import { fonts } from "@/styles/typography";

export const useStyles = createThemedStyles(() => ({
  title: { minHeight: MIN_TARGET_SIZE, flexDirection: "row", alignItems: "center", gap: 6 },
  // The project's name is truncated first; the width limit keeps its beginning visible.
  parentName: { flexShrink: 1, fontFamily: fonts.regular },
  boardName: { flexShrink: 0, maxWidth: "50%" },
  onlyName: { flexShrink: 1 },
}));
