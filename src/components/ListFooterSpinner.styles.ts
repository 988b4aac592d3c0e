import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  spinner: { paddingVertical: 20 },
}));
