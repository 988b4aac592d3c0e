import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  profile: { flexDirection: "row", alignItems: "center", gap: 12 },
  profileText: { flex: 1 },
  content: { paddingHorizontal: 12, paddingBottom: 12 },
  sectionHeader: { paddingHorizontal: 8 },
  version: { marginTop: 12, textAlign: "center" },
}));
