import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  row: {
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  valueRow: { minHeight: 50 },
  disabled: { opacity: 0.5 },
  // With large text, the value or the trailing element wraps below the label.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
    rowGap: 4,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 8 },
  valueText: { flexShrink: 1 },
  chevron: { marginLeft: -4 },
}));
