import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const PARENT_LINK_HEIGHT = 32;

export const useStyles = createThemedStyles((colors) => ({
  link: {
    minHeight: PARENT_LINK_HEIGHT,
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginBottom: 10,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  title: { flexShrink: 1 },
}));
