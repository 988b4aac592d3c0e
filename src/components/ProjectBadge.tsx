import { View } from "react-native";

import type { Project } from "@/api/generated";
import { getPaletteColor } from "@/styles/palette";

import { useStyles } from "./ProjectBadge.styles";
import { Text } from "./Text";

type ProjectBadgeProps = { project: Pick<Project, "id" | "key">; size?: number };

export function ProjectBadge({ project, size = 36 }: ProjectBadgeProps) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: getPaletteColor(project.id),
        },
      ]}
    >
      <Text
        variant="pill"
        color="onPrimaryFill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.33, lineHeight: size }}
      >
        {project.key.slice(0, 3)}
      </Text>
    </View>
  );
}
