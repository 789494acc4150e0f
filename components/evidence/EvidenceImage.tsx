import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MarkLayer } from "@/components/drawing/MarkLayer";
import { Icon } from "@/components/ui";
import { getPhotoSize } from "@/domain/drawing";
import { useMediaUri } from "@/hooks/useMediaUri";
import type { Evidence } from "@/services/api/types";
import { getImagePath } from "@/services/report/reportImages";

/** Covers its parent with the thumbnail and its marks. An icon shows until that has loaded. */
export function EvidenceImage({ evidence }: { evidence: Evidence }): ReactElement {
  const { data: uri } = useMediaUri(getImagePath(evidence), "thumbnail");
  const { mediaType, marks } = evidence;
  if (!uri) {
    return (
      <Icon name={mediaType === "video" ? "film-outline" : "image-outline"} color="textMuted" />
    );
  }

  return (
    <>
      <Image recyclingKey={uri} source={{ uri }} style={StyleSheet.absoluteFill} />
      {marks.length > 0 && (
        <MarkLayer marks={marks} photoSize={getPhotoSize(evidence)} fit="cover" />
      )}
    </>
  );
}
