import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { CheckInScreen } from "../screens/checkIn/CheckInScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { MedsScreen } from "../screens/medications/MedsScreen";
import { RecordsScreen } from "../screens/records/RecordsScreen";
import { TrendsScreen } from "../screens/trends/TrendsScreen";
import { FloatingTabBar } from "./FloatingTabBar";
import type { TabParams } from "./routeTypes";
import { useReminderNavigation } from "./useReminderNavigation";

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  useReminderNavigation();
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="CheckIn" component={CheckInScreen} />
      <Tab.Screen name="Meds" component={MedsScreen} />
      <Tab.Screen name="Trends" component={TrendsScreen} />
      <Tab.Screen name="Records" component={RecordsScreen} />
    </Tab.Navigator>
  );
}
