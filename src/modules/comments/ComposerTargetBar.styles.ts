import { MIN_TARGET_SIZE } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 8,
    paddingTop: 4,
    marginBottom: -4,
  },
  icon: { width: MIN_TARGET_SIZE, alignItems: "center" },
  text: { flex: 1 },
}));
