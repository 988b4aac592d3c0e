import { MIN_TARGET_SIZE, radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  field: { flexDirection: "row", alignItems: "center", paddingLeft: 12, borderRadius: radii.field },
  header: { flexGrow: 1, flexShrink: 1, backgroundColor: colors.headerField },
  surface: { backgroundColor: colors.surfaceMuted },
  input: { flex: 1, minHeight: MIN_TARGET_SIZE, paddingHorizontal: 8 },
  headerInput: { color: colors.onHeader },
  clearButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
}));
