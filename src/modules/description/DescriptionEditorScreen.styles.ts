import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  skeleton: { gap: 10, padding: 16 },
}));
