import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginHorizontal: -12,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.field,
  },
  disabled: { opacity: 0.4 },
  leading: { minWidth: 22, alignItems: "center" },
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 12 },
  text: { flexGrow: 1, flexShrink: 1 },
}));
