import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";

import { TabBar } from "@/components/TabBar";
import { MyIssuesScreen } from "@/modules/my-issues/MyIssuesScreen";

import type { TabParamList } from "./types";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="MyIssues"
        component={MyIssuesScreen}
        options={{
          title: "My Issues",
          tabBarIcon: ({ color, size }) => <CircleCheckBig color={color} size={size} />,
        }}
      />
    </Tab.Navigator>
  );
}
