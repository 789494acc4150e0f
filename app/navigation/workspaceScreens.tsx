import { ChangePasswordScreen } from "@/app/settings/ChangePasswordScreen";
import { DeleteAccountScreen } from "@/app/settings/DeleteAccountScreen";
import { EditNameScreen } from "@/app/settings/EditNameScreen";
import { TwoFactorScreen } from "@/app/settings/TwoFactorScreen";
import { SyncQueueScreen } from "@/app/tabs/SyncQueueScreen";

import { Stack } from "./stack";
import { TabNavigator } from "./TabNavigator";

/** The screens of an open organization. The first is where it starts. */
export const workspaceScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
    <Stack.Screen name="EditName" component={EditNameScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="TwoFactor" component={TwoFactorScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
