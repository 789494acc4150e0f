import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { AssetsScreen } from "@/app/tabs/AssetsScreen";
import { PanelScreen } from "@/app/tabs/PanelScreen";
import { SettingsScreen } from "@/app/tabs/SettingsScreen";
import { SyncQueueScreen } from "@/app/tabs/SyncQueueScreen";
import { useAssignmentNotice } from "@/hooks/dispatch/useAssignmentNotice";
import { useCaptureRecoveryNotice } from "@/hooks/useCaptureRecoveryNotice";

import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useCaptureRecoveryNotice();
  useAssignmentNotice();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Panel" component={PanelScreen} />
      <Tab.Screen name="Assets" component={AssetsScreen} />
      <Tab.Screen name="Sync" component={SyncQueueScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
