import Svg, { Circle, Path } from "react-native-svg";

import type { StatusCategory } from "@/api/generated";
import { useColors } from "@/styles/theme";

type StatusIconProps = { statusCategory: StatusCategory; size?: number };

export function StatusIcon({ statusCategory, size = 20 }: StatusIconProps) {
  const colors = useColors();
  const color = { todo: colors.textSecondary, in_progress: colors.info, done: colors.success }[
    statusCategory
  ];
  const isDone = statusCategory === "done";

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 20 20" fill="none">
      <Circle cx={10} cy={10} r={8} stroke={color} strokeWidth={2} fill={isDone ? color : "none"} />
      {statusCategory === "in_progress" && <Path d="M10 5a5 5 0 0 1 0 10z" fill={color} />}
      {isDone && (
        <Path
          d="m6.2 10.3 2.6 2.6 5-5.4"
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
