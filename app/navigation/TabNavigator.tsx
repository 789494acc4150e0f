import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { SettingsScreen } from "@/app/tabs/SettingsScreen";
import { SyncQueueScreen } from "@/app/tabs/SyncQueueScreen";
import { useCaptureRecoveryNotice } from "@/hooks/useCaptureRecoveryNotice";

import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useCaptureRecoveryNotice();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Sync" component={SyncQueueScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
