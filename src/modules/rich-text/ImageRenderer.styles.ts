import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  missing: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    padding: 12,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
