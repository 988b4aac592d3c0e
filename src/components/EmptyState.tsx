import type { LucideIcon } from "lucide-react-native";
import { ScrollView, View, type ScrollViewProps } from "react-native";

import { useColors } from "@/styles/theme";
import { tones, type Tone } from "@/styles/tones";

import { Button } from "./Button";
import { useStyles } from "./EmptyState.styles";
import { Text } from "./Text";
import type { Action } from "./types";

type EmptyStateProps = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  refreshControl?: ScrollViewProps["refreshControl"];
};

/** Fills the available height, and scrolls if large text needs more. */
export function EmptyState({
  icon: Icon,
  tone = "primary",
  title,
  message,
  action,
  refreshControl,
}: EmptyStateProps) {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = tones[tone];

  return (
    <ScrollView
      alwaysBounceVertical={refreshControl !== undefined}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View aria-hidden style={styles.illustration}>
        <View style={[styles.sideTile, styles.leftTile]} />
        <View style={[styles.tile, { backgroundColor: colors[background] }]}>
          <Icon size={34} color={colors[foreground]} />
        </View>
        <View style={[styles.sideTile, styles.rightTile]} />
      </View>
      <Text role="heading" variant="sheetTitle" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" style={[styles.text, styles.message]}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant="soft" style={styles.action} />}
    </ScrollView>
  );
}
