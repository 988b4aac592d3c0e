import { Image } from "expo-image";
import UserRound from "lucide-react-native/icons/user-round";
import { View } from "react-native";

import type { UserSummary } from "@/api/generated";
import { getPaletteColor } from "@/styles/palette";
import { useColors } from "@/styles/theme";

import { useStyles } from "./Avatar.styles";
import { Text } from "./Text";

type AvatarProps = {
  /** Null stands for nobody, as on an unassigned issue. */
  user: Pick<UserSummary, "id" | "displayName" | "avatarUrl"> | null | undefined;
  size?: number;
};

/** It is hidden from screen readers: the text or the control beside it names the user. */
export function Avatar({ user, size = 32 }: AvatarProps) {
  const styles = useStyles();
  const colors = useColors();
  const frameStyle = [styles.avatar, { width: size, height: size }];

  if (!user) {
    return (
      <View aria-hidden style={[frameStyle, styles.empty]}>
        <UserRound size={size * 0.58} color={colors.textSecondary} />
      </View>
    );
  }
  return (
    <View aria-hidden style={[frameStyle, { backgroundColor: getPaletteColor(user.id) }]}>
      <Text
        variant="pill"
        color="onPrimaryFill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size }}
      >
        {getInitials(user.displayName)}
      </Text>
      {/* The initials show through while the image loads, and if it fails. */}
      {user.avatarUrl ? (
        <Image source={user.avatarUrl} recyclingKey={user.id} style={styles.image} />
      ) : null}
    </View>
  );
}

function getInitials(displayName: string): string {
  const initials = displayName
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? "");
  return [initials[0], initials.slice(1).at(-1)].join("").toUpperCase();
}
