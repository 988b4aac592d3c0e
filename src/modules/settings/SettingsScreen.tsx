import { useScrollToTop } from "@react-navigation/native";
import Constants from "expo-constants";
import { useRef } from "react";
import { ScrollView, View } from "react-native";

import { Avatar } from "@/components/Avatar";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SectionHeader } from "@/components/SectionHeader";
import { Text } from "@/components/Text";
import { useCurrentUser } from "@/hooks/useCurrentUser";

import { AccountCard } from "./AccountCard";
import { DeviceSettingsCard } from "./DeviceSettingsCard";
import { NotificationPrefsCard } from "./NotificationPrefsCard";
import { useStyles } from "./SettingsScreen.styles";

export function SettingsScreen() {
  const styles = useStyles();
  const user = useCurrentUser();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScreenHeader title="Settings">
        <View accessible style={styles.profile}>
          <Avatar user={user} size={42} />
          <View style={styles.profileText}>
            <Text variant="optionStrong" color="onHeader" numberOfLines={1}>
              {user.displayName}
            </Text>
            <Text variant="metadata" color="onHeaderMuted" numberOfLines={1}>
              {user.email}
            </Text>
          </View>
        </View>
      </ScreenHeader>
      <ConnectionBanner />
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <SectionHeader title="Notify me about" variant="caption" style={styles.sectionHeader} />
        <NotificationPrefsCard />
        <SectionHeader title="This device" variant="caption" style={styles.sectionHeader} />
        <DeviceSettingsCard />
        <SectionHeader title="Account" variant="caption" style={styles.sectionHeader} />
        <AccountCard />
        <Text variant="metadata" color="textSecondary" style={styles.version}>
          Tessera {Constants.expoConfig?.version}
        </Text>
      </ScrollView>
    </Screen>
  );
}
