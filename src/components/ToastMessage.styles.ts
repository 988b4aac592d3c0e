import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  toast: {
    alignSelf: "stretch",
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginHorizontal: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.button,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flex: 1 },
}));
