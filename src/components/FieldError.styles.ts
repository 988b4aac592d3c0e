import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  error: { flexDirection: "row", gap: 8, paddingTop: 2 },
  icon: { paddingTop: 1 },
  message: { flexShrink: 1 },
}));
