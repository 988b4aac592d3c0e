import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  checkbox: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: 7,
  },
  checked: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  empty: { paddingVertical: 32, textAlign: "center" },
}));
