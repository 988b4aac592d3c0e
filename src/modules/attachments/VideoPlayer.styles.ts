import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  video: { flex: 1, width: "100%", minHeight: 0 },
  error: { flex: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 32 },
  errorText: { textAlign: "center" },
  retryButton: { marginTop: 12 },
}));
