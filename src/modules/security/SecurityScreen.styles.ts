import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({ section: { gap: 12, padding: 14 } }));
