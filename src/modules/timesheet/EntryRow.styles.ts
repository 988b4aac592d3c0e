import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  row: {
    minHeight: 59,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
}));
