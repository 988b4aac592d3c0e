import { MIN_TARGET_SIZE } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 6,
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
  centeredTitle: { flexShrink: 1 },
  side: { flexGrow: 1, minWidth: 96, flexDirection: "row" },
  cancelButton: { minHeight: MIN_TARGET_SIZE, justifyContent: "center", paddingHorizontal: 10 },
  trailing: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: 4 },
  formTrailing: { paddingRight: 10 },
}));
