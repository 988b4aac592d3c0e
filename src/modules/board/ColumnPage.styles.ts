import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  page: { flex: 1, overflow: "hidden" },
}));
