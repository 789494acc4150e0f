import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DrawingSurface } from "@/components/drawing/DrawingSurface";
import { Button, Field, useColors } from "@/components/ui";
import { RADII, SPACING } from "@/constants/theme";
import { SIGNATURE_ASPECT_RATIO, type Point } from "@/domain/drawing";
import { LIMITS } from "@/domain/limits";

import { SignatureStrokes } from "./SignatureStrokes";

interface SignaturePadProps {
  strokes: Point[][];
  onChange: (strokes: Point[][]) => void;
}

export function SignaturePad({ strokes, onChange }: SignaturePadProps): ReactElement {
  const colors = useColors();

  function addStroke(points: Point[]): void {
    if (strokes.length < LIMITS.strokeCount) onChange([...strokes, points]);
  }

  return (
    <Field label="Signature" labelDetail="Sign with your finger">
      <View style={[styles.pad, { backgroundColor: colors.paper, borderColor: colors.primary }]}>
        <View style={[styles.baseline, { backgroundColor: colors.ink }]} />
        <SignatureStrokes strokes={strokes} />
        <DrawingSurface
          label="Signature pad"
          renderStroke={(points) => <SignatureStrokes strokes={[points]} />}
          onStrokeEnd={addStroke}
        />
      </View>
      <Button
        label="Clear"
        icon="refresh"
        variant="text"
        isDisabled={strokes.length === 0}
        onPress={() => onChange([])}
        style={styles.clearButton}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: "100%",
    aspectRatio: SIGNATURE_ASPECT_RATIO,
    borderRadius: RADII.control,
    borderWidth: 1,
    overflow: "hidden",
  },
  baseline: {
    position: "absolute",
    left: SPACING.xl,
    right: SPACING.xl,
    bottom: "22%",
    height: 1,
    opacity: 0.2,
  },
  clearButton: { alignSelf: "flex-end", marginTop: -SPACING.sm },
});
