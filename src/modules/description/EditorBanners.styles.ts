import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  banner: { marginHorizontal: 16, marginVertical: 4 },
}));
