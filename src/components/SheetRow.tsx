import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "@/styles/colors";

import { useStyles } from "./SheetRow.styles";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type SheetRowProps = Omit<TouchableProps, "children" | "style"> & {
  label: string;
  description?: string;
  /** Shown after the label, or below it when both do not fit on one line. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  color?: ColorName;
  isEmphasized?: boolean;
};

/** An option or an action in a Sheet. Its pressed state extends into the sheet's padding. */
export function SheetRow({
  label,
  description,
  value,
  leading,
  trailing,
  color,
  isEmphasized,
  ...props
}: SheetRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={[label, description, value].filter(Boolean).join(", ")}
      feedback="highlight"
      style={[styles.row, props.isDisabled && styles.disabled]}
      {...props}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant={isEmphasized ? "optionStrong" : "option"} color={color}>
            {label}
          </Text>
          {description ? (
            <Text variant="metadata" color="textSecondary" numberOfLines={2}>
              {description}
            </Text>
          ) : null}
        </View>
        {value ? <Text color="textSecondary">{value}</Text> : null}
      </View>
      {trailing}
    </Touchable>
  );
}
