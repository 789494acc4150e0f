import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { InvitationScreen } from "@/app/auth/InvitationScreen";
import { ForgotPasswordScreen } from "@/app/auth/ForgotPasswordScreen";
import { OrganizationPickerScreen } from "@/app/auth/OrganizationPickerScreen";
import { RequiredTwoFactorScreen } from "@/app/auth/RequiredTwoFactorScreen";
import { ResetPasswordScreen } from "@/app/auth/ResetPasswordScreen";
import { SignInScreen } from "@/app/auth/SignInScreen";
import { TwoFactorCodeScreen } from "@/app/auth/TwoFactorCodeScreen";
import { UnavailableScreen } from "@/app/auth/UnavailableScreen";
import { useIsMotionReduced } from "@/components/ui";
import { SignedInContext } from "@/contexts/SignedInContext";
import { useSessionState } from "@/hooks/useSession";
import { isEnrollmentRequired } from "@/services/auth/account";
import type { SignedInState } from "@/stores/sessionStore";

import { LinkOpener } from "./LinkOpener";
import type { RootStackParamList } from "./routes";
import { Stack } from "./stack";
import type { IncomingLink } from "./useIncomingLink";
import { useNavigationTheme } from "./useNavigationTheme";
import { workspaceScreens } from "./workspaceScreens";

/** Each stage has only its own screens, so no link or back button can skip one. */
const SCREENS_BY_STAGE = {
  signedOut: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </>
  ),
  noOrganization: <Stack.Screen name="OrganizationPicker" component={OrganizationPickerScreen} />,
  enrollmentRequired: <Stack.Screen name="RequiredTwoFactor" component={RequiredTwoFactorScreen} />,
  workspace: workspaceScreens,
};

type Stage = keyof typeof SCREENS_BY_STAGE;

function getStage(account: SignedInState | null): Stage {
  if (account === null) return "signedOut";
  if (account.orgId === null) return "noOrganization";
  return isEnrollmentRequired(account) ? "enrollmentRequired" : "workspace";
}

export function RootNavigator({ link }: { link: IncomingLink }): ReactElement {
  const session = useSessionState();
  if (session.status === "unavailable") return <UnavailableScreen message={session.errorMessage} />;

  const account = session.status === "signedIn" ? session : null;
  const stage = getStage(account);
  return (
    <SignedInContext value={account}>
      {/* A new key drops every screen of the previous user or organization. */}
      <StageNavigator
        key={[stage, account?.user.uid, account?.orgId].join()}
        stage={stage}
        link={link}
      />
    </SignedInContext>
  );
}

function StageNavigator({ stage, link }: { stage: Stage; link: IncomingLink }): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const theme = useNavigationTheme();
  const isMotionReduced = useIsMotionReduced();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
      >
        {SCREENS_BY_STAGE[stage]}
        <Stack.Screen name="Invitation" component={InvitationScreen} />
        <Stack.Screen
          name="ResetPassword"
          component={ResetPasswordScreen}
          getId={({ params }) => params?.code}
        />
        <Stack.Screen name="TwoFactorCode" component={TwoFactorCodeScreen} />
      </Stack.Navigator>
      {isReady && <LinkOpener navigation={navigationRef} link={link} />}
    </NavigationContainer>
  );
}
