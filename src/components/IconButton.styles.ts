import { MIN_TARGET_SIZE, radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  shape: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radii.field },
  plain: { margin: 2 },
  plainActive: { backgroundColor: colors.primarySoft },
  header: { backgroundColor: colors.headerField },
  headerActive: { backgroundColor: colors.headerActive },
  filled: { margin: 3, borderRadius: radii.round, backgroundColor: colors.primaryFill },
  disabled: { opacity: 0.4 },
  badge: { top: -5, right: -5 },
}));
