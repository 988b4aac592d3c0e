import { MIN_TARGET_SIZE } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 8,
    paddingBottom: 8,
    backgroundColor: colors.mediaOverlay,
  },
  titles: { flex: 1 },
  title: { textAlign: "center" },
  subtitle: { textAlign: "center", opacity: 0.8 },
  action: { width: MIN_TARGET_SIZE },
}));
