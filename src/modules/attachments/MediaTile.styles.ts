import { radii } from "@/styles/metrics";
import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles((colors) => ({
  tile: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
  },
  video: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.videoTile,
  },
}));
