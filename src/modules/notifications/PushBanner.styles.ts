import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  banner: {
    position: "absolute",
    left: 8,
    right: 8,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 4,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  content: { flex: 1, flexDirection: "row", paddingLeft: 14, paddingVertical: 14 },
}));
