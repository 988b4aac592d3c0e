import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ConnectionBanner } from "@/components/ConnectionBanner";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";

import { useStyles } from "./SecurityLayout.styles";

/** Keeps the error and the button below the focused field clear of the keyboard. */
const KEYBOARD_CLEARANCE = 150;

type SecurityLayoutProps = {
  title: string;
  /** A form is on the surface colour; cards are on the background colour. */
  variant?: "form" | "cards";
  children: ReactNode;
};

export function SecurityLayout({ title, variant = "form", children }: SecurityLayoutProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <Screen background={variant === "form" ? "surface" : "background"}>
      <StackHeader title={title} onBack={navigation.goBack} />
      <ConnectionBanner />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles[variant], { paddingBottom: insets.bottom + 24 }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
