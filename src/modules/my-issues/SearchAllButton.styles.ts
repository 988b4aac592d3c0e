import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    marginHorizontal: 12,
    marginTop: 16,
    paddingHorizontal: 14,
    paddingVertical: 15,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
