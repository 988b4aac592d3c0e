import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: "row",
    justifyContent: "space-around",
    paddingHorizontal: 4,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
