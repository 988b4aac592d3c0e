import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

const ROW_HEIGHT = 50;

export const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    paddingHorizontal: 12,
    paddingVertical: 8,
    pointerEvents: "box-none",
  },
  card: {
    flexShrink: 1,
    // Half a row shows that the list scrolls.
    maxHeight: ROW_HEIGHT * 4.5,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 20px ${colors.shadow}`,
  },
  list: { flexGrow: 0, borderRadius: radii.card - 1 },
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
  },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
  name: { flexShrink: 1 },
  username: { flexShrink: 0, maxWidth: "40%" },
}));
