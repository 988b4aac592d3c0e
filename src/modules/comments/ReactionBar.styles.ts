import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const REACTION_HEIGHT = 28;

export const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  disabled: { opacity: 0.4 },
  reaction: {
    minHeight: REACTION_HEIGHT,
    minWidth: 38,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 9,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  mine: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  reply: { minHeight: REACTION_HEIGHT, justifyContent: "center", paddingHorizontal: 6 },
}));
