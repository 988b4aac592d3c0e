import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import SquareKanban from "lucide-react-native/icons/square-kanban";

import { TabBar } from "@/components/TabBar";
import { BoardScreen } from "@/modules/board/BoardScreen";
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
      <Tab.Screen
        name="Board"
        component={BoardScreen}
        options={{
          title: "Board",
          tabBarIcon: ({ color, size }) => <SquareKanban color={color} size={size} />,
        }}
      />
    </Tab.Navigator>
  );
}
