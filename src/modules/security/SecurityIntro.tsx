import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { Text } from "@/components/Text";
import { useColors } from "@/styles/theme";
import { tones, type Tone } from "@/styles/tones";

import { useStyles } from "./SecurityIntro.styles";

type SecurityIntroProps = { icon: LucideIcon; tone?: Tone; title: string; message: string };

export function SecurityIntro({
  icon: Icon,
  tone = "primary",
  title,
  message,
}: SecurityIntroProps) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = tones[tone];

  return (
    <View style={styles.intro}>
      <View style={[styles.tile, { backgroundColor: colors[background] }]}>
        <Icon size={22} color={colors[foreground]} />
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="optionStrong">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
    </View>
  );
}
