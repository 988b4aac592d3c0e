import Svg, { Rect } from "react-native-svg";

import { useColors } from "@/styles/theme";

const TILE = { width: 15, height: 15, rx: 4.5 };

type LogoProps = { size?: number };

/** The mark, drawn for the header colour. assets/mark.svg has the same geometry. */
export function Logo({ size = 52 }: LogoProps) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 51 51">
      <Rect {...TILE} x={0} y={0} fill={colors.onHeader} opacity={0.55} />
      <Rect {...TILE} x={18} y={0} fill={colors.onHeader} />
      <Rect {...TILE} x={36} y={0} fill={colors.onHeader} opacity={0.55} />
      <Rect {...TILE} x={18} y={18} fill={colors.onHeader} />
      <Rect {...TILE} x={18} y={36} fill={colors.logoAccent} />
    </Svg>
  );
}
