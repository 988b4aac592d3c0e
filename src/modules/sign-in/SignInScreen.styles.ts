import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1 },
  brand: { justifyContent: "center", gap: 6, padding: 24 },
  name: { marginTop: 16 },
  panel: {
    flexGrow: 1,
    gap: 16,
    paddingHorizontal: 24,
    paddingTop: 28,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
