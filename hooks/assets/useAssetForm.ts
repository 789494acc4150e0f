import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useErrorToast } from "@/hooks/useErrorToast";
import { useLocalCommand } from "@/hooks/useLocalCommand";
import { useWorkspace } from "@/hooks/useSession";
import type { Asset } from "@/services/api/types";
import { DuplicateAssetError, saveAsset } from "@/services/assets/assetCommands";
import { assetFormSchema, type AssetFormValues } from "@/services/assets/assetFormSchema";
import { captureAssetPhoto, type AssetDraft } from "@/services/assets/captureAssetPhoto";
import type { PreparedFile } from "@/services/media/mediaFiles";

/** A new photo, null for a removed one, or undefined while the stored one is kept. */
export type PhotoChange = PreparedFile | null | undefined;

export interface AssetFormState {
  form: UseFormReturn<AssetFormValues>;
  photo: PhotoChange;
  /** Opens the camera, whose permission the caller has obtained. */
  takePhoto(): Promise<void>;
  removePhoto(): void;
  hasChanges: boolean;
  /** Set while a field shows that another asset has its value. */
  duplicate: DuplicateAssetError | null;
  /** Resolves to the asset's ID, or to null after it has shown why nothing was saved. */
  save(): Promise<string | null>;
}

function getFormValues(asset: Partial<Asset>): AssetFormValues {
  return {
    kind: asset.kind ?? "equipment",
    brand: asset.brand ?? "",
    model: asset.model ?? "",
    serial: asset.serial ?? "",
    qrValue: asset.qrValue ?? "",
    name: asset.name ?? "",
    location: asset.location ?? "",
    customerName: asset.customerName ?? "",
  };
}

/** `asset` is the stored asset to edit, or the known values of a new one. `draft` replaces both. */
export function useAssetForm(asset: Partial<Asset>, draft?: AssetDraft): AssetFormState {
  const workspace = useWorkspace();
  const showError = useErrorToast();
  const [photo, setPhoto] = useState(draft?.photo);
  const [initialFields] = useState(() => draft?.initialFields ?? getFormValues(asset));
  const form = useForm<AssetFormValues>({
    resolver: zodResolver(assetFormSchema),
    defaultValues: draft?.fields ?? initialFields,
  });
  const command = useLocalCommand((fields: AssetFormValues) =>
    saveAsset(workspace, { assetId: asset.id, fields, initialFields, photo }),
  );
  const { isDirty, errors } = form.formState;

  async function takePhoto(): Promise<void> {
    const fields = form.getValues();
    const file = await captureAssetPhoto(workspace, {
      assetId: asset.id,
      fields,
      initialFields,
      photo,
    });
    if (file) setPhoto(file);
  }

  async function save(): Promise<string | null> {
    let assetId: string | null = null;
    try {
      await form.handleSubmit(async (fields) => {
        assetId = await command.mutateAsync(fields);
      })();
    } catch (error) {
      if (error instanceof DuplicateAssetError) {
        const fieldError = { type: "duplicate", message: error.message };
        form.setError(error.field, fieldError, { shouldFocus: true });
      } else {
        showError(error);
      }
    }
    return assetId;
  }

  const duplicate = command.error instanceof DuplicateAssetError ? command.error : null;
  return {
    form,
    photo,
    takePhoto,
    removePhoto: () => setPhoto(null),
    hasChanges: isDirty || photo !== undefined || draft !== undefined,
    duplicate: duplicate && errors[duplicate.field]?.type === "duplicate" ? duplicate : null,
    save,
  };
}
