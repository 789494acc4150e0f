import type { ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import { AssetFormFields } from "@/components/assets/AssetFormFields";
import { AssetPhotoField } from "@/components/assets/AssetPhotoField";
import { AssetUnavailable } from "@/components/assets/AssetUnavailable";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import { ActionBar, Button, Card, useDiscardGuard, useToast } from "@/components/ui";
import { useAssetForm } from "@/hooks/assets/useAssetForm";
import { useAsset } from "@/hooks/assets/useAssets";
import type { Asset } from "@/services/api/types";
import type { AssetDraft } from "@/services/assets/captureAssetPhoto";

type ScreenProps = RootScreenProps<"AssetForm">;

export function AssetFormScreen({ navigation, route }: ScreenProps): ReactElement {
  const { assetId, draft, ...prefilledValues } = route.params ?? {};
  const assetQuery = useAsset(assetId);
  const asset = assetId === undefined ? prefilledValues : assetQuery.data;
  if (!asset) return <AssetUnavailable query={assetQuery} />;
  return <AssetForm navigation={navigation} asset={asset} draft={draft} />;
}

interface AssetFormProps extends Pick<ScreenProps, "navigation"> {
  asset: Partial<Asset>;
  draft: AssetDraft | undefined;
}

function AssetForm({ navigation, asset, draft }: AssetFormProps): ReactElement {
  const { form, photo, takePhoto, removePhoto, hasChanges, duplicate, save } = useAssetForm(
    asset,
    draft,
  );
  const { discardDialog, allowLeaving } = useDiscardGuard(hasChanges);
  const showToast = useToast();
  const isNew = asset.id === undefined;

  async function saveAndLeave(): Promise<void> {
    const assetId = await save();
    if (assetId === null) return;
    allowLeaving();
    showToast({ message: isNew ? "Asset registered" : "Asset saved", tone: "success" });
    if (isNew) navigation.replace("AssetDetail", { assetId });
    else navigation.goBack();
  }

  return (
    <SignedInScreen
      title={isNew ? "Register asset" : "Edit asset"}
      syncIndicator="chip"
      footer={
        <ActionBar>
          <Button label="Save asset" icon="checkmark" onPress={saveAndLeave} />
        </ActionBar>
      }
    >
      <AssetFormFields
        form={form}
        duplicate={duplicate}
        onOpenAsset={(assetId) => navigation.push("AssetDetail", { assetId })}
      />
      <Card>
        <AssetPhotoField
          storedPath={asset.photoPath ?? null}
          photo={photo}
          onTake={takePhoto}
          onRemove={removePhoto}
        />
      </Card>
      {discardDialog}
    </SignedInScreen>
  );
}
