import { MIN_TARGET_SIZE, radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: "hidden",
    marginTop: 10,
    marginHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  body: { gap: 5, paddingHorizontal: 14, paddingTop: 12, paddingBottom: MIN_TARGET_SIZE + 9 },
  metadataLine: {
    minHeight: 22,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  attributes: { flexDirection: "row", alignItems: "center", gap: 6 },
  // The footer overlaps the body's padding, so that the status button is not inside another button.
  footer: {
    position: "absolute",
    left: 14,
    right: 14,
    bottom: 6,
    height: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    pointerEvents: "box-none",
  },
  footerDetails: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    pointerEvents: "none",
  },
  labels: { flex: 1, flexDirection: "row", alignItems: "center", gap: 6 },
}));
