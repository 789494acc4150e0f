import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Badge, ListGroup, useToast } from "@/components/ui";
import { useRuntime } from "@/contexts/RuntimeContext";
import { useAvailableProviders } from "@/hooks/account/useAvailableProviders";
import { useSignedInState } from "@/hooks/useSession";
import { getAccountErrorMessage } from "@/services/account/accountErrors";
import {
  PROVIDER_LABELS,
  PROVIDER_NAMES,
  type ProviderName,
} from "@/services/account/identityProviders";
import { linkProvider } from "@/services/account/profile";

import { SettingsRow } from "./SettingsRow";

export function SignInMethodsCard(): ReactElement {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { user } = useSignedInState();
  const availableProviders = useAvailableProviders();
  const showToast = useToast();

  function renderProviderRow(provider: ProviderName): ReactElement | null {
    const label = PROVIDER_LABELS[provider];
    const icon = `logo-${provider}` as const;

    if (user.providers.includes(provider)) {
      const badge = <Badge label="Linked" tone="success" icon="checkmark" />;
      return <SettingsRow key={provider} icon={icon} title={label} trailing={badge} />;
    }
    if (!availableProviders.includes(provider)) return null;
    return (
      <SettingsRow
        key={provider}
        icon={icon}
        title={`Link ${label}`}
        subtitle={`Sign in with your ${label} account`}
        onPress={() =>
          linkProvider(runtime, provider).catch((error) =>
            showToast({ message: getAccountErrorMessage(error), tone: "danger" }),
          )
        }
      />
    );
  }

  return (
    <ListGroup>
      <SettingsRow
        icon="shield-checkmark-outline"
        title="Two-factor authentication"
        subtitle={user.totpEnrolled ? "On" : "Off"}
        onPress={() => navigation.navigate("TwoFactor")}
      />
      {user.hasPassword && (
        <SettingsRow
          icon="lock-closed-outline"
          title="Change password"
          onPress={() => navigation.navigate("ChangePassword")}
        />
      )}
      {PROVIDER_NAMES.map(renderProviderRow)}
    </ListGroup>
  );
}
