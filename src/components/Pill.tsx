import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { useColors } from "@/styles/theme";
import { tones, type Tone } from "@/styles/tones";

import { useStyles } from "./Pill.styles";
import { Text } from "./Text";

type PillProps = { label: string; tone?: Tone; icon?: LucideIcon };

export function Pill({ label, tone = "neutral", icon: Icon }: PillProps) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {Icon && <Icon size={12} color={colors[foreground]} />}
      <Text variant="pill" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
