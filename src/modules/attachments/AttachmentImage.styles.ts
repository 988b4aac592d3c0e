import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surfaceMuted,
  },
}));
