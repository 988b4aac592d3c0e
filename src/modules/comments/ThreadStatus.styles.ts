import { createThemedStyles } from "@/styles/theme";

import { iconCircle, rowLayout } from "./CommentRow.styles";

export const useStyles = createThemedStyles((colors) => ({
  banner: { marginHorizontal: 16, marginTop: 6 },
  row: rowLayout,
  skeletonLines: { flex: 1, gap: 10, paddingTop: 4, paddingBottom: 8 },
  emptyIcon: { ...iconCircle, backgroundColor: colors.primarySoft },
  emptyText: { flex: 1 },
}));
