import type { LucideIcon } from "lucide-react-native";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { useColors } from "@/styles/theme";
import { tones, type Tone } from "@/styles/tones";

import { ActionLink, type ActionLinkProps } from "./ActionLink";
import { useStyles } from "./Banner.styles";
import { Text } from "./Text";

type BannerProps = {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  action?: ActionLinkProps;
  /** A strip spans the screen below a header. A card is rounded and has no margin. */
  variant?: "strip" | "card";
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  tone = "warning",
  icon: Icon,
  title,
  message,
  action,
  variant = "strip",
  style,
}: BannerProps) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.banner, styles[variant], { backgroundColor: colors[background] }, style]}>
      {Icon && <Icon size={variant === "strip" ? 16 : 18} color={colors[foreground]} />}
      <View
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.text, variant === "strip" && styles.stripText]}
      >
        {title ? (
          <Text variant="metadataStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="metadata" color={foreground} style={styles.message}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <ActionLink {...action} variant="metadataStrong" color={foreground} />}
    </View>
  );
}
