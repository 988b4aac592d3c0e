import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  titleRow: { flexDirection: "row", alignItems: "center", marginLeft: -12, marginVertical: -9 },
  title: { flex: 1 },
}));
