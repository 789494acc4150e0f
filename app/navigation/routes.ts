import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { SignerRole } from "@/domain/drawing";
import type { AssetDraft } from "@/services/assets/captureAssetPhoto";
import type { InsightFilter, PeriodDayCount } from "@/services/insights/insightConditions";

export type TabParamList = {
  Panel: undefined;
  Assets: undefined;
  Insights: undefined;
  Sync: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  // Before a workspace is open
  SignIn: { email?: string } | undefined;
  TwoFactorCode: { totpChallenge: string };
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { code?: string } | undefined;
  Invitation: { code?: string } | undefined;
  OrganizationPicker: undefined;
  RequiredTwoFactor: undefined;

  // Account and sync
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SyncQueue: undefined;
  EditName: undefined;
  ChangePassword: undefined;
  TwoFactor: undefined;
  DeleteAccount: undefined;

  // Inspection
  WorkOrder: { workOrderId: string };
  Step: { workOrderId: string; stepId: string };
  Evidence: { workOrderId: string; evidenceId: string };
  PhotoDrawing: { workOrderId: string; evidenceId: string };
  Diagnosis: { workOrderId: string };
  Report: { workOrderId: string };
  Signature: { workOrderId: string; role: SignerRole };
  Activity: { workOrderId: string; isUnappliedOnly?: boolean };
  ActivityEvidence: { workOrderId: string; entryId: string };

  // Assets and dispatch
  AssetDetail: { assetId: string };
  /** Edits the asset `assetId`, or registers one with the other values filled in. */
  AssetForm:
    { assetId?: string; serial?: string; qrValue?: string; draft?: AssetDraft } | undefined;
  AssetImport: undefined;
  Scan: undefined;
  NewWorkOrder: { assetId?: string } | undefined;
  InsightOrders: { title: string; filter: InsightFilter; dayCount: PeriodDayCount };
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

export type TabScreenProps<RouteName extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, RouteName>,
  RootScreenProps<keyof RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
    interface RootParamList extends RootStackParamList {}
  }
}
