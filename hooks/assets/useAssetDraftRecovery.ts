import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useToast } from "@/components/ui";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useWorkspace } from "@/hooks/useSession";
import { takeAssetDraft } from "@/services/assets/captureAssetPhoto";

/** Reopens the asset form that was unsaved when the system ended the app behind the camera. */
export function useAssetDraftRecovery(): void {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();

  const reopenDraft = useEffectEvent(async () => {
    const draft = await takeAssetDraft(workspace).catch(showError);
    if (!draft) return;
    navigation.navigate("AssetForm", { assetId: draft.assetId, draft });
    showToast({ message: "Your unsaved entries were restored." });
  });

  useEffect(() => {
    void reopenDraft();
  }, []);
}
