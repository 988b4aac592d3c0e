import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  section: { paddingHorizontal: 16 },
  header: { paddingHorizontal: 0 },
  card: { borderRadius: radii.field },
}));
