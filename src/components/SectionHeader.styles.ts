import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  header: {
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 20,
    paddingTop: 12,
    paddingBottom: 6,
  },
  caption: { minHeight: 40, paddingTop: 15 },
  heading: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  title: { flexShrink: 1 },
}));
