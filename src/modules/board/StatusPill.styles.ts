import { MIN_TARGET_SIZE, radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  target: { maxWidth: "55%", height: MIN_TARGET_SIZE, justifyContent: "center" },
  pill: {
    minHeight: 30,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  name: { flexShrink: 1 },
}));
