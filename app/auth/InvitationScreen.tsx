import { useNavigation } from "@react-navigation/native";
import { useContext, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import { LongCodeField } from "@/components/account/AccountFields";
import { AuthLayout } from "@/components/account/AuthLayout";
import { SignedInAnswer, SignedOutAnswer } from "@/components/account/InvitationAnswer";
import { Avatar, Badge, Button, Divider, Row, SkeletonList, Text } from "@/components/ui";
import { ROLE_LABELS } from "@/constants/labels";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { SignedInContext } from "@/contexts/SignedInContext";
import { ACCOUNT_ERROR_CODES } from "@/domain/account";
import { parseInvitationCode, type InvitationCode } from "@/domain/accountLinks";
import { useAccountForm } from "@/hooks/account/useAccountForm";
import { useInvitation } from "@/hooks/account/useInvitation";
import { getAccountErrorMessage } from "@/services/account/accountErrors";
import { invitationCodeSchema } from "@/services/account/formSchemas";
import { acceptInvitation, type AcceptOptions } from "@/services/account/invitations";
import { hasErrorCode } from "@/services/api/apiError";

const UNUSABLE_INVITATIONS = {
  expired: {
    icon: "time",
    title: "This invitation has expired",
    subtitle: "An invitation lasts 7 days. Ask your admin to send a new one.",
  },
  revoked: {
    icon: "close",
    title: "This invitation was withdrawn",
    subtitle: "Look for a newer one in your email, or ask your admin.",
  },
  accepted: {
    icon: "checkmark-done",
    title: "This invitation was already used",
    subtitle: "If you used it, sign in with that account. If not, tell your admin.",
  },
  notFound: {
    icon: "help",
    title: "This invitation was not found",
    subtitle: "Check that you copied the whole code, or ask your admin to send a new one.",
  },
} as const;

export function InvitationScreen({
  navigation,
  route,
}: RootScreenProps<"Invitation">): ReactElement {
  const code = parseInvitationCode(route.params?.code ?? "");
  const setCode = (text: string): void => navigation.setParams({ code: text });

  if (code === null) return <InvitationCodeForm onSubmit={setCode} />;
  return <Invitation key={code.secret} code={code} onEnterOtherCode={() => setCode("")} />;
}

function InvitationCodeForm({ onSubmit }: { onSubmit: (code: string) => void }): ReactElement {
  const navigation = useNavigation();
  const form = useAccountForm({
    schema: invitationCodeSchema,
    defaultValues: { code: "" },
    onSubmit: async ({ code }) => onSubmit(code),
  });

  return (
    <AuthLayout
      icon="mail-open"
      title="Join an organization"
      subtitle="Paste the code or the link from your invitation email."
      onBack={navigation.goBack}
    >
      <LongCodeField form={form} name="code" label="Invitation code" />
      <Button label="Continue" onPress={form.submit} />
    </AuthLayout>
  );
}

interface InvitationProps {
  code: InvitationCode;
  onEnterOtherCode: () => void;
}

function Invitation({ code, onEnterOtherCode }: InvitationProps): ReactElement {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const isSignedIn = useContext(SignedInContext) !== null;
  const { data: invitation, error, refetch } = useInvitation(code);
  const isUnknown = hasErrorCode(error, ACCOUNT_ERROR_CODES.invitationNotFound);
  const state = isUnknown ? "notFound" : invitation?.state;

  if (state !== undefined && state !== "pending") {
    return (
      <AuthLayout {...UNUSABLE_INVITATIONS[state]} tone="neutral" onBack={navigation.goBack}>
        <Button label={isSignedIn ? "Close" : "Go to sign-in"} onPress={navigation.goBack} />
        <Button label="Enter another code" variant="secondary" onPress={onEnterOtherCode} />
      </AuthLayout>
    );
  }

  if (invitation === undefined) {
    return error ? (
      <AuthLayout
        icon="cloud-offline"
        tone="neutral"
        title="The invitation didn’t load"
        subtitle={getAccountErrorMessage(error)}
        onBack={navigation.goBack}
      >
        <Button label="Try again" icon="refresh" onPress={refetch} />
      </AuthLayout>
    ) : (
      <AuthLayout
        icon="mail-open"
        title="Opening your invitation"
        onBack={navigation.goBack}
        footer={<SkeletonList count={1} />}
      />
    );
  }

  async function accept(options: AcceptOptions): Promise<void> {
    try {
      await acceptInvitation(runtime, code, options);
    } catch (acceptError) {
      // The invitation may have expired or been withdrawn since it was loaded.
      void refetch();
      throw acceptError;
    }
  }

  const Answer = isSignedIn ? SignedInAnswer : SignedOutAnswer;
  return (
    <AuthLayout
      icon="mail-open"
      title="You’re invited"
      subtitle={`This invitation was sent to ${invitation.email}.`}
      onBack={navigation.goBack}
    >
      <Row gap={SPACING.md}>
        <Avatar name={invitation.orgName} size={48} />
        <View style={styles.organization}>
          <Text variant="title">{invitation.orgName}</Text>
          <Badge label={ROLE_LABELS[invitation.role]} tone="info" />
        </View>
      </Row>
      <Divider />
      <Answer invitation={invitation} onAccept={accept} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  organization: { flex: 1, alignItems: "flex-start", gap: SPACING.xs },
});
