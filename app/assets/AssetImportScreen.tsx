import type { ComponentProps, ReactElement } from "react";

import type { RootScreenProps } from "@/app/navigation/routes";
import { ImportGuide } from "@/components/assets/ImportGuide";
import { ImportResult } from "@/components/assets/ImportResult";
import { SignedInScreen } from "@/components/sync/SignedInScreen";
import {
  ActionBar,
  Button,
  IconHolder,
  ListGroup,
  ListRow,
  Notice,
  SkeletonList,
} from "@/components/ui";
import { useAssetImport } from "@/hooks/assets/useAssetImport";
import { useSyncStatus } from "@/hooks/useSession";
import { formatByteSize, formatCount } from "@/utils/formatNumber";

export function AssetImportScreen({ navigation }: RootScreenProps<"AssetImport">): ReactElement {
  const { document, result, errorMessage, isBusy, chooseFile, previewAgain, apply } =
    useAssetImport();
  const isOffline = useSyncStatus((status) => status.isOffline);
  const isApplied = result?.applied ?? false;

  function getMainAction(): ComponentProps<typeof Button> {
    if (!document) {
      return { label: "Choose file", icon: "folder-open-outline", onPress: chooseFile };
    }
    if (!result) return { label: "Check file", icon: "refresh", onPress: previewAgain };
    if (result.errorCount > 0) {
      return { label: "Choose corrected file", icon: "folder-open-outline", onPress: chooseFile };
    }
    const changeCount = result.createdCount + result.updatedCount;
    if (isApplied || changeCount === 0) return { label: "Done", onPress: navigation.goBack };
    const label = `Import ${formatCount(changeCount, "asset")}`;
    return { label, icon: "download-outline", onPress: apply };
  }

  return (
    <SignedInScreen
      title="Import assets"
      syncIndicator="chip"
      footer={
        <ActionBar>
          {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
          <Button {...getMainAction()} isBusy={isBusy} />
        </ActionBar>
      }
    >
      {isOffline && !isApplied && errorMessage === null && (
        <Notice
          tone="primary"
          icon="cloud-offline-outline"
          title="Importing needs a connection"
          message="The server checks the file. You can still register single assets offline."
        />
      )}
      {document ? (
        <ListGroup>
          <ListRow
            title={document.fileName}
            subtitle={document.byteSize !== null && formatByteSize(document.byteSize)}
            leading={<IconHolder icon="document-text-outline" />}
            trailing={
              <Button
                label="Change"
                aria-label="Change file"
                variant="text"
                isDisabled={isBusy}
                onPress={chooseFile}
              />
            }
          />
        </ListGroup>
      ) : (
        <ImportGuide />
      )}
      {document && !result && isBusy && <SkeletonList count={2} />}
      {result && <ImportResult result={result} />}
    </SignedInScreen>
  );
}
