import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import Bell from "lucide-react-native/icons/bell";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import Clock from "lucide-react-native/icons/clock";
import Settings from "lucide-react-native/icons/settings";
import SquareKanban from "lucide-react-native/icons/square-kanban";

import { TabBar } from "@/components/TabBar";
import { BoardScreen } from "@/modules/board/BoardScreen";
import { MyIssuesScreen } from "@/modules/my-issues/MyIssuesScreen";
import { NotificationsScreen } from "@/modules/notifications/NotificationsScreen";
import { useUnreadCount } from "@/modules/notifications/useUnreadCount";
import { SettingsScreen } from "@/modules/settings/SettingsScreen";
import { TimesheetScreen } from "@/modules/timesheet/TimesheetScreen";

import type { TabParamList } from "./types";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const unreadCount = useUnreadCount();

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
      <Tab.Screen
        name="Timesheet"
        component={TimesheetScreen}
        options={{
          title: "Timesheet",
          tabBarIcon: ({ color, size }) => <Clock color={color} size={size} />,
        }}
      />
      <Tab.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{
          tabBarBadge: unreadCount,
          tabBarIcon: ({ color, size }) => <Bell color={color} size={size} />,
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ tabBarIcon: ({ color, size }) => <Settings color={color} size={size} /> }}
      />
    </Tab.Navigator>
  );
}
