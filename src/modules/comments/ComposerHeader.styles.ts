import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  uploads: { flexGrow: 0, maxHeight: 184 },
  uploadsContent: { paddingHorizontal: 12, paddingTop: 10 },
}));
