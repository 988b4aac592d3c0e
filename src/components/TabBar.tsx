import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";

import { useColors } from "@/styles/theme";
import { MAX_COMPACT_FONT_SCALE } from "@/styles/typography";

import { OverlayBadge } from "./OverlayBadge";
import { getTabBarHeight, useStyles } from "./TabBar.styles";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Route = BottomTabBarProps["state"]["routes"][number];

/** It uses hooks, so pass it as `tabBar={(props) => <TabBar {...props} />}`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const colors = useColors();

  function selectTab(route: Route, isFocused: boolean) {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { height: getTabBarHeight(insets.bottom) }]}>
      {state.routes.map((route, index) => {
        const {
          title = route.name,
          tabBarIcon,
          tabBarBadge,
          tabBarAccessibilityLabel,
        } = descriptors[route.key]?.options ?? {};
        const isFocused = index === state.index;
        const color = isFocused ? "primary" : "textSecondary";
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={
              tabBarAccessibilityLabel ?? (tabBarBadge ? `${title}, ${tabBarBadge} unread` : title)
            }
            aria-selected={isFocused}
            onPress={() => selectTab(route, isFocused)}
            style={styles.tab}
          >
            <View style={[styles.icon, isFocused && styles.focusedIcon]}>
              {tabBarIcon?.({ focused: isFocused, color: colors[color], size: 22 })}
              {tabBarBadge ? (
                <OverlayBadge count={tabBarBadge} color="alertFill" style={styles.badge} />
              ) : null}
            </View>
            <Text
              variant={isFocused ? "captionStrong" : "caption"}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
