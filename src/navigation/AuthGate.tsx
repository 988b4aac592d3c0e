import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationState,
} from "@react-navigation/native";
import { useState } from "react";

import { SheetProvider } from "@/components/SheetProvider";
import { CurrentUserContext } from "@/hooks/useCurrentUser";
import { PushBanner } from "@/modules/notifications/PushBanner";
import { RichTextProvider } from "@/modules/rich-text/RichTextProvider";
import { SignInScreen } from "@/modules/sign-in/SignInScreen";
import { useAppSelector } from "@/store/hooks";
import { selectCurrentUser } from "@/store/session/session.slice";
import { useColors } from "@/styles/theme";

import { RootNavigator } from "./RootNavigator";
import type { RootStackParamList } from "./types";
import { usePendingIssueLink } from "./usePendingIssueLink";

/** Shows Sign-in or the app. After an expired session the same user returns to where they were. */
export function AuthGate() {
  const colors = useColors();
  const user = useAppSelector(selectCurrentUser);
  const isResumed = useAppSelector((state) => state.session.isResumed);
  const [navigationState, setNavigationState] = useState<NavigationState>();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const openPendingLink = usePendingIssueLink(navigationRef);

  function handleReady() {
    if (!isResumed) setNavigationState(undefined);
    openPendingLink();
  }

  if (!user) return <SignInScreen />;

  return (
    <CurrentUserContext value={user}>
      <NavigationContainer
        ref={navigationRef}
        initialState={isResumed ? navigationState : undefined}
        onReady={handleReady}
        onStateChange={setNavigationState}
        theme={{
          ...DefaultTheme,
          colors: { ...DefaultTheme.colors, background: colors.background },
        }}
      >
        <RichTextProvider>
          <SheetProvider>
            <RootNavigator />
            <PushBanner />
          </SheetProvider>
        </RichTextProvider>
      </NavigationContainer>
    </CurrentUserContext>
  );
}
