import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  message: { paddingVertical: 24, textAlign: "center" },
}));
