import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  header: { gap: 12, paddingHorizontal: 16, paddingBottom: 14, backgroundColor: colors.header },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
  textTitleRow: { flexWrap: "wrap", alignItems: "baseline" },
  customTitle: { flex: 1 },
}));
