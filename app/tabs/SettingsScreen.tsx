import Constants from "expo-constants";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { TabScreenProps } from "@/app/navigation/routes";
import { OrganizationSheet } from "@/components/account/OrganizationSheet";
import { SettingsRow } from "@/components/account/SettingsRow";
import { SignInMethodsCard } from "@/components/account/SignInMethodsCard";
import { SignOutButton } from "@/components/account/SignOutButton";
import { StorageCard } from "@/components/account/StorageCard";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import {
  Avatar,
  Button,
  Card,
  IconButton,
  ListGroup,
  Row,
  SectionTitle,
  Text,
} from "@/components/ui";
import { ROLE_LABELS } from "@/constants/labels";
import { SPACING } from "@/constants/theme";
import { useSignedInState, useWorkspace } from "@/hooks/useSession";
import { getSelectedMembership } from "@/services/auth/account";

export function SettingsScreen({ navigation }: TabScreenProps<"Settings">): ReactElement {
  const account = useSignedInState();
  const { actor } = useWorkspace();
  const [isSwitching, setIsSwitching] = useState(false);
  const { user, memberships, userSession } = account;

  return (
    <SignedInScreen title="Settings" onRefresh={userSession.syncNow}>
      <Card variant="hero">
        <Row gap={SPACING.md}>
          <Avatar name={user.displayName} size={44} />
          <View style={styles.profile}>
            <Text variant="title" color="onHero" numberOfLines={3}>
              {user.displayName}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {user.email}
            </Text>
          </View>
          <IconButton
            icon="create-outline"
            label="Edit name"
            size={22}
            color="onHero"
            onPress={() => navigation.navigate("EditName")}
            style={styles.editButton}
          />
        </Row>
      </Card>

      <SectionTitle>Organization</SectionTitle>
      <ListGroup>
        <SettingsRow
          icon="business-outline"
          title={getSelectedMembership(account)?.orgName ?? ""}
          subtitle={ROLE_LABELS[actor.role]}
        />
        {memberships.length > 1 && (
          <SettingsRow
            icon="swap-horizontal"
            title="Switch organization"
            onPress={() => setIsSwitching(true)}
          />
        )}
        <SettingsRow
          icon="mail-open-outline"
          title="Join with an invitation"
          onPress={() => navigation.navigate("Invitation")}
        />
      </ListGroup>

      <SectionTitle>Sign-in and security</SectionTitle>
      <SignInMethodsCard />

      <SectionTitle>Storage on this phone</SectionTitle>
      <StorageCard />

      <SignOutButton variant="secondary" icon="log-out-outline" />
      <Button
        label="Delete account"
        variant="dangerText"
        onPress={() => navigation.navigate("DeleteAccount")}
      />
      <Text variant="caption" color="textMuted" align="center">
        Torquemark {Constants.expoConfig?.version}
      </Text>
      <OrganizationSheet isVisible={isSwitching} onClose={() => setIsSwitching(false)} />
    </SignedInScreen>
  );
}

const styles = StyleSheet.create({
  profile: { flex: 1 },
  editButton: { marginHorizontal: -SPACING.sm },
});
