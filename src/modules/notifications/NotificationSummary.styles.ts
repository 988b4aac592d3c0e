import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  summary: { flex: 1, flexDirection: "row", alignItems: "flex-start", gap: 12 },
  eventIcon: {
    position: "absolute",
    right: -6,
    bottom: -5,
    padding: 4,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: 3 },
}));
