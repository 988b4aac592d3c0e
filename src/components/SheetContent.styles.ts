import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  header: { paddingHorizontal: 20, paddingBottom: 8 },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 5,
    marginTop: 8,
    marginBottom: 14,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 16 },
  title: { flex: 1 },
  subtitle: { marginTop: 2 },
  headerAccessory: { marginTop: 12 },
  body: { flex: 1 },
  bodyContent: { paddingHorizontal: 20 },
  footer: {
    gap: 8,
    paddingHorizontal: 20,
    paddingTop: 15,
    borderTopWidth: 1,
    borderTopColor: colors.surface,
  },
  footerBelowScroll: { borderTopColor: colors.border },
}));
