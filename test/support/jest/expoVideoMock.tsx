import { useMemo } from "react";
import { View, type ViewProps } from "react-native";

function createVideoPlayer(source: unknown) {
  return {
    source,
    status: "readyToPlay",
    playing: false,
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
    addListener: () => ({ remove: () => {} }),
  };
}

type VideoPlayer = ReturnType<typeof createVideoPlayer>;

export function useVideoPlayer(source: unknown, setUp?: (player: VideoPlayer) => void) {
  const sourceJson = JSON.stringify(source);
  return useMemo(() => {
    const player = createVideoPlayer(JSON.parse(sourceJson));
    setUp?.(player);
    return player;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the real hook also ignores `setUp`
  }, [sourceJson]);
}

/** `props.player.source` of this view tells a test which video is shown. */
export function VideoView(props: ViewProps & { player: VideoPlayer }) {
  return <View testID="video-view" {...props} />;
}
