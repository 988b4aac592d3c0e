import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  badge: { alignItems: "center", justifyContent: "center" },
}));
