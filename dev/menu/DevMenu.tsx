import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, Switch, View } from "react-native";

import { BottomSheet, Button, ListGroup, ListRow, Notice, SectionTitle } from "@/components/ui";
import { BRAND_COLORS } from "@/constants/theme";
import type { Runtime } from "@/services/runtime";
import { getErrorMessage } from "@/services/userError";

import accounts from "../accounts.json";
import { useDevSettings } from "../simulation/devSettings";
import type { FakePushGateway } from "../simulation/fakePushGateway";
import { emitAssignment, signInWithTestLogin } from "./devActions";

const SWITCHES = [
  { name: "isOffline", label: "Offline" },
  { name: "isCameraDenied", label: "Deny camera" },
  { name: "isLocationDenied", label: "Deny location" },
  { name: "isStorageLow", label: "Low storage" },
  { name: "isVideoTooLong", label: "Record 75 s videos" },
] as const;

interface DevMenuProps {
  runtime: Runtime;
  pushGateway: FakePushGateway;
}

export function DevMenu({ runtime, pushGateway }: DevMenuProps): ReactElement | null {
  const settings = useDevSettings();
  const [isOpen, setIsOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  if (settings.isMenuHidden) return null;

  function closeMenu(): void {
    setIsOpen(false);
    setErrorMessage(null);
  }

  const runAction = (action: Promise<void>): Promise<void> =>
    action.then(closeMenu, (error) => setErrorMessage(getErrorMessage(error)));

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        style={styles.opener}
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.handle} />
      </Pressable>
      <BottomSheet
        isVisible={isOpen}
        title="Dev menu"
        onClose={closeMenu}
        footer={errorMessage && <Notice tone="danger" message={errorMessage} />}
      >
        <ListGroup>
          {SWITCHES.map(({ name, label }) => (
            <ListRow
              key={name}
              title={label}
              trailing={
                <Switch
                  aria-label={label}
                  value={settings[name]}
                  onValueChange={(value) => useDevSettings.setState({ [name]: value })}
                />
              }
            />
          ))}
        </ListGroup>
        <Button
          label="Emit an assignment"
          variant="secondary"
          icon="notifications-outline"
          onPress={() => runAction(emitAssignment(runtime, pushGateway))}
        />
        <SectionTitle>Sign in as</SectionTitle>
        <ListGroup>
          {accounts.map((account) => (
            <ListRow
              key={`${account.email} ${account.organization}`}
              title={account.email}
              subtitle={
                account.role ? `${account.role} · ${account.organization}` : "No membership"
              }
              onPress={() => runAction(signInWithTestLogin(runtime, account))}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // As wide as the screen margin, so that it covers none of the app's controls.
  opener: { position: "absolute", top: "42%", right: 0, width: 16, alignItems: "flex-end" },
  handle: {
    width: 8,
    height: 64,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: BRAND_COLORS.orange,
  },
});
