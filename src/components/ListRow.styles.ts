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
  label: { flex: 1 },
  valueLabel: { maxWidth: "50%" },
  value: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 8,
  },
  valueText: { flexShrink: 1, textAlign: "right" },
  chevron: { marginLeft: -4 },
}));
