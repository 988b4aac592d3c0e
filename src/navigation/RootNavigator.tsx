import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useGetCurrentUserQuery } from "@/api/auth.api";
import { useListProjectsQuery } from "@/api/projects.api";
import { DescriptionEditorScreen } from "@/modules/description/DescriptionEditorScreen";
import { IssueByKeyScreen } from "@/modules/issue-detail/IssueByKeyScreen";
import { IssueDetailScreen } from "@/modules/issue-detail/IssueDetailScreen";
import { NewIssueScreen } from "@/modules/new-issue/NewIssueScreen";
import { ChangePasswordScreen } from "@/modules/security/ChangePasswordScreen";
import { DisableTwoFactorScreen } from "@/modules/security/DisableTwoFactorScreen";
import { EnableTwoFactorScreen } from "@/modules/security/EnableTwoFactorScreen";
import { SecurityScreen } from "@/modules/security/SecurityScreen";

import { TabNavigator } from "./TabNavigator";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  // Every screen reads the user and the projects from the store; these keep them up to date.
  useGetCurrentUserQuery(undefined, { selectFromResult: () => ({}) });
  useListProjectsQuery(undefined, { selectFromResult: () => ({}) });

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="IssueDetail" component={IssueDetailScreen} />
      <Stack.Screen name="IssueByKey" component={IssueByKeyScreen} />
      <Stack.Screen
        name="NewIssue"
        component={NewIssueScreen}
        options={{ animation: "slide_from_bottom" }}
      />
      <Stack.Screen name="Security" component={SecurityScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="EnableTwoFactor" component={EnableTwoFactorScreen} />
      <Stack.Screen name="DisableTwoFactor" component={DisableTwoFactorScreen} />
      <Stack.Screen
        name="DescriptionEditor"
        component={DescriptionEditorScreen}
        options={{ animation: "slide_from_bottom" }}
      />
    </Stack.Navigator>
  );
}
