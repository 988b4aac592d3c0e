import { View } from "react-native";

type ProjectSwatchProps = { color: string };

/** A project's colour in the chart. It is square, where a label's dot is round. */
export function ProjectSwatch({ color }: ProjectSwatchProps) {
  return <View style={{ width: 10, height: 10, borderRadius: 3, backgroundColor: color }} />;
}
