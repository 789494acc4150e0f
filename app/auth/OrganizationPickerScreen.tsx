import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import { AuthLayout } from "@/components/account/AuthLayout";
import { SignOutButton } from "@/components/account/SignOutButton";
import { OrganizationQueueNotices } from "@/components/sync/OrganizationQueueNotices";
import { Avatar, Button, ListRow, Text, useToast } from "@/components/ui";
import { ROLE_LABELS } from "@/constants/labels";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useQueueSummary } from "@/hooks/useQueueSummary";
import { useSignedInState } from "@/hooks/useSession";
import { getAccountErrorMessage } from "@/services/account/accountErrors";

export function OrganizationPickerScreen({
  navigation,
}: RootScreenProps<"OrganizationPicker">): ReactElement {
  const { session, sessionStore } = useRuntime();
  const { user, memberships } = useSignedInState();
  const { organizations } = useQueueSummary();
  const showToast = useToast();
  const showError = useErrorToast();

  async function checkMemberships(): Promise<void> {
    try {
      await session.refreshAccount();
      const state = sessionStore.getState();
      if (state.status === "signedIn" && state.memberships.length === 0) {
        showToast({ message: "You are not in an organization yet.", tone: "primary" });
      }
    } catch (error) {
      showToast({ message: getAccountErrorMessage(error), tone: "danger" });
    }
  }

  const queueNotices = (
    <OrganizationQueueNotices organizations={organizations} selectedOrgId={null} />
  );
  const footer = (
    <>
      <Text variant="footnote" color="textMuted" align="center" style={styles.email}>
        {`Signed in as ${user.email}`}
      </Text>
      <SignOutButton variant="plainText" icon="log-out-outline" />
    </>
  );

  if (memberships.length === 0) {
    return (
      <AuthLayout
        icon="mail-open"
        title="Ask your organization for an invitation"
        subtitle="An admin can send you one by email. Open its link on this phone, or paste its code."
        footer={footer}
      >
        {queueNotices}
        <Button
          label="Enter an invitation code"
          onPress={() => navigation.navigate("Invitation")}
        />
        <Button label="Check again" variant="secondary" icon="refresh" onPress={checkMemberships} />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout
      icon="business"
      title="Choose an organization"
      subtitle="You can switch at any time in Settings."
      footer={footer}
    >
      {queueNotices}
      <View style={styles.rows}>
        {memberships.map(({ orgId, orgName, role }) => (
          <ListRow
            key={orgId}
            title={orgName}
            subtitle={ROLE_LABELS[role]}
            leading={<Avatar name={orgName} size={44} />}
            onPress={() => session.selectOrganization(orgId).catch(showError)}
          />
        ))}
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  email: { marginTop: SPACING.md },
  rows: { marginHorizontal: -14, marginVertical: -10 },
});
