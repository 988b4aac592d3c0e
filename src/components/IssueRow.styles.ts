import { MIN_TARGET_SIZE } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  row: { gap: 5, paddingLeft: 46, paddingRight: 14, paddingTop: 12, paddingBottom: 11 },
  statusButton: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: MIN_TARGET_SIZE,
    paddingTop: 12,
    paddingLeft: 14,
  },
  titleLine: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  title: { flex: 1 },
  metadataLine: {
    minHeight: 22,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
    rowGap: 4,
  },
  attributes: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1, marginLeft: 4 },
}));
