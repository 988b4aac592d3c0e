import { createThemedStyles } from "@/styles/theme";

export const useStyles = createThemedStyles(() => ({
  // Padded cells take the place of a gap, which percentage widths would not allow for.
  gallery: { flexDirection: "row", flexWrap: "wrap", margin: -4 },
  cell: { padding: 4 },
  largeCell: { width: "50%" },
  fileCell: { flexGrow: 1, flexBasis: 230 },
  largeTile: { aspectRatio: 3 / 2 },
  compactTile: { width: 90, height: 60 },
}));
