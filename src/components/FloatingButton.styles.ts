import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  container: { position: "absolute", right: 16, bottom: 16 },
  button: {
    minWidth: 56,
    height: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    borderRadius: 18,
    backgroundColor: colors.primaryFill,
  },
  extended: { paddingLeft: 16, paddingRight: 20 },
  enabled: { boxShadow: `0 6px 16px ${colors.shadow}` },
  disabled: { backgroundColor: colors.border },
}));
