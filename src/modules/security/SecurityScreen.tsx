import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import Shield from "lucide-react-native/icons/shield";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { selectIsOffline } from "@/store/connection.slice";
import { useAppSelector } from "@/store/hooks";

import { SecurityIntro } from "./SecurityIntro";
import { SecurityLayout } from "./SecurityLayout";
import { useStyles } from "./SecurityScreen.styles";

export function SecurityScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { twoFactorEnabled } = useCurrentUser();
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <SecurityLayout title="Security" variant="cards">
      <Card>
        <View style={styles.section}>
          {twoFactorEnabled ? (
            <SecurityIntro
              icon={ShieldCheck}
              tone="success"
              title="Two-step verification is on"
              message="Signing in takes your password and a code from your authenticator app."
            />
          ) : (
            <SecurityIntro
              icon={Shield}
              tone="warning"
              title="Two-step verification is off"
              message="Add a code from an authenticator app, so that your password alone can’t open your account."
            />
          )}
          <Button
            label={twoFactorEnabled ? "Turn off" : "Set up"}
            accessibilityLabel={`${twoFactorEnabled ? "Turn off" : "Set up"} two-step verification`}
            variant={twoFactorEnabled ? "soft" : "primary"}
            isDisabled={isOffline}
            onPress={() =>
              navigation.navigate(twoFactorEnabled ? "DisableTwoFactor" : "EnableTwoFactor")
            }
          />
        </View>
      </Card>
      <Card>
        <View style={styles.section}>
          <SecurityIntro
            icon={KeyRound}
            title="Password"
            message="Changing it signs you out on your other devices."
          />
          <Button
            label="Change password"
            variant="soft"
            isDisabled={isOffline}
            onPress={() => navigation.navigate("ChangePassword")}
          />
        </View>
      </Card>
    </SecurityLayout>
  );
}
