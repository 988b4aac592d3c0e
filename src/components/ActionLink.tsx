import type { ColorName } from "@/styles/colors";
import type { TextVariant } from "@/styles/typography";

import { useStyles } from "./ActionLink.styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { Action } from "./types";

export type ActionLinkProps = Action & {
  color?: ColorName;
  variant?: TextVariant;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

/** A text action at the edge of a header, a banner or a toast. */
export function ActionLink({
  label,
  onPress,
  color = "primary",
  variant = "bodyStrong",
  isDisabled,
  accessibilityLabel,
}: ActionLinkProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.link, isDisabled && styles.disabled]}
    >
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
