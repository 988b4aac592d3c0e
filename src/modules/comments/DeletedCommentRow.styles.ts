import { createThemedStyles } from "@/styles/theme";

import { iconCircle, rowLayout } from "./CommentRow.styles";

export const useStyles = createThemedStyles((colors) => ({
  row: { ...rowLayout, alignItems: "center" },
  icon: { ...iconCircle, backgroundColor: colors.surfaceMuted },
}));
