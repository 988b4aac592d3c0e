import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  controls: { flexDirection: "row", alignItems: "center", gap: 8 },
  search: { flex: 1 },
}));
