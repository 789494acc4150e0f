import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton, Text, useColors } from "@/components/ui";
import { MAX_HEADER_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useRuntime } from "@/contexts/RuntimeContext";

/** A code counts as a new scan once it has been out of view for this long. */
const RESCAN_DELAY_MS = 2000;
const CORNER_ROTATIONS = ["0deg", "90deg", "180deg", "270deg"];

interface ViewfinderProps {
  /** Called once for each code that comes into view. */
  onScan: (code: string) => void;
  onError: () => void;
}

/** The camera preview with an aiming frame and the torch. It needs the camera permission. */
export function Viewfinder({ onScan, onError }: ViewfinderProps): ReactElement {
  const { device } = useRuntime();
  const { CodeScanner } = device.views;
  const colors = useColors();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastSeenMsByCodeRef = useRef(new Map<string, number>());

  function handleScan(code: string): void {
    const lastSeenMs = lastSeenMsByCodeRef.current.get(code) ?? -Infinity;
    const nowMs = device.getTime();
    lastSeenMsByCodeRef.current.set(code, nowMs);
    if (nowMs - lastSeenMs < RESCAN_DELAY_MS || code.trim() === "") return;
    device.haptics.playSelection();
    onScan(code.trim());
  }

  return (
    <View style={[styles.viewfinder, { backgroundColor: colors.media }]}>
      <CodeScanner isTorchOn={isTorchOn} onScan={handleScan} onError={onError} />
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.centered]}>
        <View style={styles.frame}>
          {CORNER_ROTATIONS.map((rotate) => (
            <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
              <View style={[styles.corner, { borderColor: colors.primary }]} />
            </View>
          ))}
        </View>
      </View>
      <View style={[styles.hint, { backgroundColor: colors.mediaScrim }]}>
        <Text
          variant="footnote"
          weight="medium"
          color="onSolid"
          align="center"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          Point at a QR code or barcode
        </Text>
      </View>
      <IconButton
        icon={isTorchOn ? "flashlight" : "flashlight-outline"}
        label={isTorchOn ? "Turn torch off" : "Turn torch on"}
        color={isTorchOn ? "onPrimary" : "onSolid"}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torch, { backgroundColor: isTorchOn ? colors.primary : colors.mediaScrim }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 240,
    alignItems: "center",
    borderRadius: RADII.card,
    overflow: "hidden",
  },
  centered: { alignItems: "center", justifyContent: "center" },
  frame: { height: "55%", maxHeight: 240, aspectRatio: 1 },
  corner: {
    width: 36,
    height: 36,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADII.card,
  },
  hint: {
    position: "absolute",
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.full,
  },
  torch: { position: "absolute", top: SPACING.md, right: SPACING.md },
});
