import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({ content: { paddingBottom: 24 } }));
