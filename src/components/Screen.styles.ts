import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
  surface: { flex: 1, backgroundColor: colors.surface },
}));
