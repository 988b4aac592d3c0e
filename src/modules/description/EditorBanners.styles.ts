import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  banner: { marginHorizontal: 16, marginTop: 8 },
}));
