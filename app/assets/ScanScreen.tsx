import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import type { RootScreenProps } from "@/app/navigation/routes";
import { NoAssetFound } from "@/components/scan/NoAssetFound";
import { Scanner } from "@/components/scan/Scanner";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ActionBar, Button, Card, Notice, TextField } from "@/components/ui";
import { LIMITS } from "@/domain/limits";
import { canManage } from "@/domain/permissions";
import { useAssetLookup, type AssetCode } from "@/hooks/assets/useAssetLookup";
import { useWorkspace } from "@/hooks/useSession";

export function ScanScreen({ navigation }: RootScreenProps<"Scan">): ReactElement {
  const { actor } = useWorkspace();
  const isFocused = useIsFocused();
  const [serial, setSerial] = useState("");
  const hasSerial = serial.trim() !== "";
  const { lookUp, unmatchedCode, errorMessage } = useAssetLookup((asset) =>
    navigation.replace("AssetDetail", { assetId: asset.id }),
  );

  function findTypedSerial(): void {
    if (!hasSerial) return;
    Keyboard.dismiss();
    lookUp({ value: serial.trim(), source: "typed" });
  }

  function registerAsset({ value, source }: AssetCode): void {
    navigation.replace("AssetForm", source === "typed" ? { serial: value } : { qrValue: value });
  }

  return (
    <SignedInScreen
      title="Find asset"
      subtitle="Scan a code or type a serial"
      syncIndicator="chip"
      footer={
        <ActionBar hint={hasSerial ? null : "Type a serial to search by hand."}>
          <Button
            label="Find asset"
            icon="search"
            isDisabled={!hasSerial}
            onPress={findTypedSerial}
          />
        </ActionBar>
      }
    >
      <Card>
        <TextField
          label="Serial number"
          icon="barcode-outline"
          placeholder="On nameplate"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={LIMITS.codeLength}
          value={serial}
          onChangeText={setSerial}
          onSubmitEditing={findTypedSerial}
        />
      </Card>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {unmatchedCode && (
        <NoAssetFound
          code={unmatchedCode.value}
          onRegister={canManage(actor.role) ? () => registerAsset(unmatchedCode) : undefined}
        />
      )}
      {/* Only one camera preview can be active, so a covered screen releases its own. */}
      {isFocused && <Scanner onScan={(value) => lookUp({ value, source: "scanned" })} />}
    </SignedInScreen>
  );
}
