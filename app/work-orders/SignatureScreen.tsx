import { useState, type ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import { ResultTiles } from "@/components/report/ResultTiles";
import { SignaturePad } from "@/components/signatures/SignaturePad";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ActionBar, Button, Text, TextField, useDiscardGuard } from "@/components/ui";
import { InspectionFallback } from "@/components/work-orders/InspectionFallback";
import { getAssetTitle } from "@/domain/asset";
import type { Point, SignerRole } from "@/domain/drawing";
import { LIMITS } from "@/domain/limits";
import { formatWorkOrderNumber } from "@/domain/workOrder";
import { useReportedCommand } from "@/hooks/inspection/useReportedCommand";
import { useInspection } from "@/hooks/useInspection";
import { useSignedInState, useWorkspace } from "@/hooks/useSession";
import { removeSignature, signWorkOrder } from "@/services/workOrders/closeCommands";
import type { Inspection } from "@/services/workOrders/inspection";
import { SIGNER_ROLE_LABELS } from "@/utils/formatInspection";
import { joinDetails } from "@/utils/formatText";

export function SignatureScreen({ route, navigation }: RootScreenProps<"Signature">): ReactElement {
  const { workOrderId, role } = route.params;
  const query = useInspection(workOrderId);
  if (!query.data) return <InspectionFallback title="Signature" query={query} />;
  return <SignatureForm inspection={query.data} role={role} onDone={() => navigation.goBack()} />;
}

interface SignatureFormProps {
  inspection: Inspection;
  role: SignerRole;
  onDone: () => void;
}

function SignatureForm({ inspection, role, onDone }: SignatureFormProps): ReactElement {
  const { workOrder, asset, signatures } = inspection;
  const workspace = useWorkspace();
  const { user } = useSignedInState();
  const runCommand = useReportedCommand();
  const [previous] = useState(() => signatures.find((signature) => signature.role === role));
  const [name, setName] = useState(
    previous?.name ?? (role === "technician" ? user.displayName : ""),
  );
  // The pad starts empty, so that nobody's strokes can be saved under another name.
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const { discardDialog, allowLeaving } = useDiscardGuard(strokes.length > 0);

  const missingParts = [
    ...(name.trim() === "" ? ["printed name"] : []),
    ...(strokes.length === 0 ? ["signature"] : []),
  ];

  async function runAndLeave(command: () => Promise<void>): Promise<void> {
    if (!(await runCommand(command))) return;
    allowLeaving();
    onDone();
  }

  const saveSignature = (): Promise<void> =>
    runAndLeave(() => signWorkOrder(workspace, workOrder.id, { role, name, strokes }));

  return (
    <SignedInScreen
      title={`${SIGNER_ROLE_LABELS[role]} signature`}
      subtitle={joinDetails(formatWorkOrderNumber(workOrder), getAssetTitle(asset))}
      syncIndicator="chip"
      footer={
        <ActionBar
          hint={missingParts.length > 0 ? `Still needed: ${missingParts.join(", ")}` : null}
        >
          <Button
            label="Save signature"
            icon="checkmark"
            isDisabled={missingParts.length > 0}
            onPress={saveSignature}
          />
        </ActionBar>
      }
    >
      <ResultTiles inspection={inspection} />
      <TextField
        label="Printed name"
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={LIMITS.nameLength}
        value={name}
        onChangeText={setName}
      />
      <SignaturePad strokes={strokes} onChange={setStrokes} />
      <Text variant="footnote" color="textMuted" align="center">
        The name, the signature and the time go in the report. Any change to the results removes
        them.
      </Text>
      {previous && (
        <Button
          label="Remove the earlier signature"
          variant="dangerText"
          onPress={() => runAndLeave(() => removeSignature(workspace, workOrder.id, role))}
        />
      )}
      {discardDialog}
    </SignedInScreen>
  );
}
