import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import type { ColorName } from "@/styles/colors";
import { useColors } from "@/styles/theme";

import { useStyles } from "./IconButton.styles";
import { OverlayBadge } from "./OverlayBadge";
import { Touchable } from "./Touchable";

const ICON_COLORS = {
  plain: { inactive: "text", active: "primary" },
  header: { inactive: "onHeader", active: "onHeaderActive" },
  filled: { inactive: "onPrimaryFill", active: "onPrimaryFill" },
} satisfies Record<string, Record<string, ColorName>>;

type IconButtonProps = {
  icon: LucideIcon;
  iconSize?: number;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  /** Replaces the variant's icon colour. */
  color?: ColorName;
  isActive?: boolean;
  badgeCount?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = "plain",
  iconSize = variant === "plain" ? 22 : 20,
  color,
  isActive,
  badgeCount = 0,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const iconColor = color ?? ICON_COLORS[variant][isActive ? "active" : "inactive"];

  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      aria-valuetext={badgeCount > 0 ? String(badgeCount) : undefined}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.shape,
          styles[variant],
          isActive && variant !== "filled" && styles[`${variant}Active`],
        ]}
      >
        <Icon size={iconSize} color={colors[iconColor]} />
      </View>
      {badgeCount > 0 && (
        <OverlayBadge count={badgeCount} color="primaryFill" style={styles.badge} />
      )}
    </Touchable>
  );
}
