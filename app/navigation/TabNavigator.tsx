import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { AssetsScreen } from "@/app/tabs/AssetsScreen";
import { InsightsScreen } from "@/app/tabs/InsightsScreen";
import { PanelScreen } from "@/app/tabs/PanelScreen";
import { SettingsScreen } from "@/app/tabs/SettingsScreen";
import { SyncQueueScreen } from "@/app/tabs/SyncQueueScreen";
import { canManage } from "@/domain/permissions";
import { useAssetDraftRecovery } from "@/hooks/assets/useAssetDraftRecovery";
import { useAssignmentNotice } from "@/hooks/dispatch/useAssignmentNotice";
import { useCaptureRecoveryNotice } from "@/hooks/useCaptureRecoveryNotice";
import { useWorkspace } from "@/hooks/useSession";

import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useCaptureRecoveryNotice();
  useAssetDraftRecovery();
  useAssignmentNotice();
  const isManager = canManage(useWorkspace().actor.role);

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Panel" component={PanelScreen} />
      <Tab.Screen name="Assets" component={AssetsScreen} />
      {isManager && <Tab.Screen name="Insights" component={InsightsScreen} />}
      <Tab.Screen name="Sync" component={SyncQueueScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
