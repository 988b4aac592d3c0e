import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  empty: { paddingVertical: 32, textAlign: "center" },
}));
