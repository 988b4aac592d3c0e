import { StatusBar } from "expo-status-bar";
import { useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Logo } from "@/components/Logo";
import { Text } from "@/components/Text";

import { CodeStep } from "./CodeStep";
import { CredentialsStep } from "./CredentialsStep";
import { useStyles } from "./SignInScreen.styles";
import { useSignIn } from "./useSignIn";

/** Keeps the error and the button below the focused field clear of the keyboard. */
const KEYBOARD_CLEARANCE = 130;

/** A fraction of the window's height, so that a small phone still shows the whole form. */
const BRAND_HEIGHT_RATIO = 0.3;

export function SignInScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const brandHeight = useWindowDimensions().height * BRAND_HEIGHT_RATIO;
  const signIn = useSignIn();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.brand, { minHeight: brandHeight }]}>
          <Logo />
          <Text role="heading" variant="display" color="onHeader" style={styles.name}>
            Tessera
          </Text>
          <Text variant="option" color="onHeaderMuted">
            Your team’s work, in your pocket.
          </Text>
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom + 24 }]}>
          {signIn.hasChallenge ? (
            <CodeStep onSubmit={signIn.submitCode} onBack={signIn.cancelChallenge} />
          ) : (
            <CredentialsStep form={signIn.form} onSubmit={signIn.submitCredentials} />
          )}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
