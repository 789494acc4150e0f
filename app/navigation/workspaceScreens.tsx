import { AssetDetailScreen } from "@/app/assets/AssetDetailScreen";
import { AssetFormScreen } from "@/app/assets/AssetFormScreen";
import { AssetImportScreen } from "@/app/assets/AssetImportScreen";
import { ScanScreen } from "@/app/assets/ScanScreen";
import { InsightOrdersScreen } from "@/app/insights/InsightOrdersScreen";
import { ChangePasswordScreen } from "@/app/settings/ChangePasswordScreen";
import { DeleteAccountScreen } from "@/app/settings/DeleteAccountScreen";
import { EditNameScreen } from "@/app/settings/EditNameScreen";
import { TwoFactorScreen } from "@/app/settings/TwoFactorScreen";
import { SyncQueueScreen } from "@/app/tabs/SyncQueueScreen";
import { ActivityEvidenceScreen } from "@/app/work-orders/ActivityEvidenceScreen";
import { ActivityScreen } from "@/app/work-orders/ActivityScreen";
import { DiagnosisScreen } from "@/app/work-orders/DiagnosisScreen";
import { EvidenceScreen } from "@/app/work-orders/EvidenceScreen";
import { NewWorkOrderScreen } from "@/app/work-orders/NewWorkOrderScreen";
import { PhotoDrawingScreen } from "@/app/work-orders/PhotoDrawingScreen";
import { ReportScreen } from "@/app/work-orders/ReportScreen";
import { SignatureScreen } from "@/app/work-orders/SignatureScreen";
import { StepScreen } from "@/app/work-orders/StepScreen";
import { WorkOrderScreen } from "@/app/work-orders/WorkOrderScreen";
import { ManagerOnly } from "@/components/dispatch/ManagerOnly";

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
    <Stack.Screen name="WorkOrder" component={WorkOrderScreen} />
    <Stack.Screen name="Step" component={StepScreen} />
    <Stack.Screen name="Diagnosis" component={DiagnosisScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="Activity" component={ActivityScreen} />
    {/* From iOS 26 the back swipe starts anywhere, also on a zoomed photo or a video's slider. */}
    <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Evidence" component={EvidenceScreen} />
      <Stack.Screen name="ActivityEvidence" component={ActivityEvidenceScreen} />
    </Stack.Group>
    {/* The back swipe would take over a stroke that is drawn from left to right. */}
    <Stack.Group screenOptions={{ gestureEnabled: false }}>
      <Stack.Screen name="PhotoDrawing" component={PhotoDrawingScreen} />
      <Stack.Screen name="Signature" component={SignatureScreen} />
    </Stack.Group>
    <Stack.Screen name="Scan" component={ScanScreen} />
    <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
    <Stack.Group screenLayout={({ children }) => <ManagerOnly>{children}</ManagerOnly>}>
      <Stack.Screen name="AssetForm" component={AssetFormScreen} />
      <Stack.Screen name="AssetImport" component={AssetImportScreen} />
      <Stack.Screen name="NewWorkOrder" component={NewWorkOrderScreen} />
      <Stack.Screen name="InsightOrders" component={InsightOrdersScreen} />
    </Stack.Group>
  </>
);
