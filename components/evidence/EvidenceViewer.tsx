import { Image } from "expo-image";
import { useVideoPlayer, VideoView } from "expo-video";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MarkLayer } from "@/components/drawing/MarkLayer";
import { getPhotoSize } from "@/domain/drawing";
import type { Evidence } from "@/services/api/types";

import { MediaContainer } from "./MediaContainer";
import { ZoomableView } from "./ZoomableView";

function VideoPlayback({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri);
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.media} />;
}

interface EvidenceViewerProps {
  evidence: Evidence;
  /** Read by screen readers. */
  description: string;
}

export function EvidenceViewer({ evidence, description }: EvidenceViewerProps): ReactElement {
  function renderMedia(uri: string): ReactElement {
    if (evidence.mediaType === "video") return <VideoPlayback uri={uri} />;
    return (
      <ZoomableView>
        <Image
          accessible
          accessibilityLabel={description}
          source={{ uri }}
          contentFit="contain"
          allowDownscaling={false}
          style={styles.media}
        />
        {evidence.marks.length > 0 && (
          <MarkLayer marks={evidence.marks} photoSize={getPhotoSize(evidence)} />
        )}
      </ZoomableView>
    );
  }

  return <MediaContainer evidence={evidence} renderMedia={renderMedia} />;
}

const styles = StyleSheet.create({
  media: { position: "absolute", width: "100%", height: "100%" },
});
