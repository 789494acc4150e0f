import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CameraDeniedNotice } from "@/components/scan/CameraDeniedNotice";
import { Button, Field, Row } from "@/components/ui";
import type { PhotoChange } from "@/hooks/assets/useAssetForm";
import { useCameraPermission } from "@/hooks/useCameraPermission";
import { getErrorMessage } from "@/services/userError";

import { AssetPhoto } from "./AssetPhoto";

interface AssetPhotoFieldProps {
  storedPath: string | null;
  photo: PhotoChange;
  onTake: () => Promise<void>;
  onRemove: () => void;
}

export function AssetPhotoField({
  storedPath,
  photo,
  onTake,
  onRemove,
}: AssetPhotoFieldProps): ReactElement {
  const permission = useCameraPermission();
  const [wasCameraRefused, setWasCameraRefused] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const storedSource = photo === undefined && storedPath !== null && { mediaPath: storedPath };
  const source = photo ? { uri: photo.uri } : storedSource;

  async function takePhoto(): Promise<void> {
    setErrorMessage(null);
    try {
      if (!(await permission.request())) return setWasCameraRefused(true);
      await onTake();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <Field label="Photo" labelDetail="Optional" error={errorMessage}>
      {source && <AssetPhoto source={source} />}
      {wasCameraRefused && permission.state !== "granted" && (
        <CameraDeniedNotice permission={permission} message="Allow it to add a photo." />
      )}
      <Row>
        <Button
          label={source ? "Retake" : "Take photo"}
          icon="camera-outline"
          variant="secondary"
          onPress={takePhoto}
          style={styles.button}
        />
        {source && (
          <Button
            label="Remove"
            aria-label="Remove photo"
            icon="trash-outline"
            variant="secondary"
            onPress={onRemove}
            style={styles.button}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
