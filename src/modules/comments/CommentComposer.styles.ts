import { MIN_TARGET_SIZE } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1 },
  // Above a keyboard the list gives way first and then the files, so the input stays visible.
  composer: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  error: { paddingHorizontal: 16, paddingTop: 4 },
  inputRow: { flexDirection: "row", alignItems: "flex-end", gap: 4, padding: 8 },
  input: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    marginRight: 4,
    paddingHorizontal: 14,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.background,
  },
}));
