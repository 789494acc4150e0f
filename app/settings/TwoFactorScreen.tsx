import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { SecondFactorSheet } from "@/components/account/SecondFactorSheet";
import { SettingsRow } from "@/components/account/SettingsRow";
import { useEnrollmentView } from "@/components/account/useEnrollmentView";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ListGroup, Notice, useToast } from "@/components/ui";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useSignedInState } from "@/hooks/useSession";
import { removeTotp, startTotpEnrollment } from "@/services/account/profile";
import type { TotpEnrollment } from "@/services/api/types";

export function TwoFactorScreen(): ReactElement {
  const { user } = useSignedInState();
  // Fixed at mount: turning two-factor off must not start a new enrollment while the screen closes.
  const [wasEnrolled] = useState(user.totpEnrolled);
  const [replacement, setReplacement] = useState<TotpEnrollment>();

  if (wasEnrolled && !replacement) return <TwoFactorOptions onReplace={setReplacement} />;
  return <TwoFactorSetup startedEnrollment={replacement} />;
}

function TwoFactorSetup({
  startedEnrollment,
}: {
  startedEnrollment?: TotpEnrollment;
}): ReactElement {
  const navigation = useNavigation();
  const { content, footer } = useEnrollmentView({
    startedEnrollment,
    onEnrolled: navigation.goBack,
  });

  return (
    <SignedInScreen title="Set up two-factor" syncIndicator="chip" footer={footer}>
      {content}
    </SignedInScreen>
  );
}

function TwoFactorOptions({
  onReplace,
}: {
  onReplace: (enrollment: TotpEnrollment) => void;
}): ReactElement {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { memberships } = useSignedInState();
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState<"replace" | "remove" | null>(null);
  const requiringOrgName = memberships.find((membership) => membership.requireTotp)?.orgName;

  async function turnOff(code: string): Promise<void> {
    await removeTotp(runtime, code);
    showToast({ message: "Two-factor is off" });
    navigation.goBack();
  }

  return (
    <SignedInScreen title="Two-factor" syncIndicator="chip">
      <Notice
        tone="success"
        icon="shield-checkmark-outline"
        title="Two-factor is on"
        message="Each sign-in asks for a code from your authenticator app."
      />
      <ListGroup>
        <SettingsRow
          icon="swap-horizontal"
          title="Replace authenticator"
          subtitle="For a new phone, or for new recovery codes"
          onPress={() => setOpenSheet("replace")}
        />
        <SettingsRow
          icon="shield-outline"
          title="Turn off two-factor"
          subtitle={requiringOrgName && `${requiringOrgName} requires it`}
          isDisabled={requiringOrgName !== undefined}
          onPress={() => setOpenSheet("remove")}
        />
      </ListGroup>
      {openSheet === "replace" && (
        <SecondFactorSheet
          title="Replace authenticator"
          message="Enter a current code first. The old authenticator works until you confirm the new one."
          submitLabel="Continue"
          onSubmit={(code) => startTotpEnrollment(runtime, code).then(onReplace)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "remove" && (
        <SecondFactorSheet
          title="Turn off two-factor"
          message="Signing in will no longer ask for a code, and your recovery codes will stop working."
          submitLabel="Turn off"
          isDestructive
          onSubmit={turnOff}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </SignedInScreen>
  );
}
