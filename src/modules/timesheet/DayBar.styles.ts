import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  day: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 6,
    paddingTop: 8,
    paddingBottom: 6,
    borderRadius: radii.field,
  },
  selected: { backgroundColor: colors.primarySoft },
  bar: {
    width: 26,
    minHeight: 4,
    flexDirection: "column-reverse",
    gap: 1.5,
    overflow: "hidden",
    borderRadius: 7,
  },
  emptyBar: { backgroundColor: colors.textSecondary, opacity: 0.2 },
}));
