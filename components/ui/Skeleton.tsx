import { useEffect, useState, type ReactElement } from "react";
import { Animated, StyleSheet, View, type DimensionValue } from "react-native";

import { RADII, SPACING } from "@/constants/theme";

import { Card } from "./Card";
import { Row } from "./Row";
import { useColors } from "./useColors";
import { useIsMotionReduced } from "./useMotion";

const PULSE_DURATION_MS = 700;

function usePulsingOpacity(): Animated.Value {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    if (isMotionReduced) return;
    const fades = [0.5, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return opacity;
}

function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }): ReactElement {
  const colors = useColors();
  return <View style={[styles.block, { width, height, backgroundColor: colors.border }]} />;
}

/** Gray cards that stand for content while it loads. */
export function SkeletonList({ count = 3 }: { count?: number }): ReactElement {
  const opacity = usePulsingOpacity();
  return (
    <Animated.View accessible aria-busy aria-label="Loading" style={[styles.list, { opacity }]}>
      {Array.from({ length: count }, (_, cardIndex) => (
        <Card key={cardIndex} style={styles.list}>
          <Row gap={SPACING.md}>
            <SkeletonBlock width={44} height={44} />
            <View style={styles.lines}>
              <SkeletonBlock width="70%" height={14} />
              <SkeletonBlock width="45%" height={10} />
            </View>
          </Row>
          <SkeletonBlock width="100%" height={6} />
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
  block: { borderRadius: RADII.small },
});
