import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  fade: { opacity: 0.6 },
  highlight: { backgroundColor: colors.surfaceMuted },
}));
