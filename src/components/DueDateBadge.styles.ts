import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  plain: { flexDirection: "row", alignItems: "center", gap: 4, paddingVertical: 3 },
}));
