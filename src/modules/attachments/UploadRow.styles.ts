import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 8,
    paddingLeft: 8,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  preview: { width: 48, height: 44, overflow: "hidden", borderRadius: radii.pill },
  icon: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surfaceMuted,
  },
  details: { flex: 1, marginLeft: 12 },
  heading: { flexDirection: "row", gap: 8 },
  name: { flex: 1 },
  track: {
    height: 4,
    marginTop: 6,
    overflow: "hidden",
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  bar: { height: "100%", borderRadius: radii.round, backgroundColor: colors.primaryFill },
}));
