import type { ReactElement } from "react";

import { NoMatchCard } from "@/components/lists/NoMatchCard";
import { useDownloadState } from "@/hooks/useDownloadState";

interface NoAssetFoundProps {
  code: string;
  /** Absent when the user cannot register an asset from here. */
  onRegister?: () => void;
}

export function NoAssetFound({ code, onRegister }: NoAssetFoundProps): ReactElement {
  const { isPartial } = useDownloadState();
  const downloadNote = isPartial ? "Assets are still downloading. " : "";
  return (
    <NoMatchCard
      title="No asset found"
      message={`${downloadNote}Nothing matches “${code}”.`}
      action={onRegister && { label: "Register asset", icon: "add", onPress: onRegister }}
    />
  );
}
