import { useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import useReducedMotion from "../../hooks/useReducedMotion";
import theme from "../../styles/theme";
import Card from "./Card";
import { Column, Row } from "./Stack";

function Skeleton({ rows = 3, label = "Loading" }) {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: theme.motion.pulse,
        // An endless interaction would stop a list from mounting more rows.
        isInteraction: false,
        useNativeDriver: true,
      });
    const pulse = Animated.loop(
      Animated.sequence([fadeTo(theme.opacity.disabled), fadeTo(1)]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Card accessible role="progressbar" aria-label={label}>
      {Array.from({ length: rows }, (_, row) => (
        <Animated.View key={row} style={{ opacity }}>
          <Row gap="md">
            <View style={[styles.bone, styles.picture]} />
            <Column gap="sm" grow>
              <View style={[styles.bone, styles.title]} />
              <View style={[styles.bone, styles.line]} />
            </Column>
          </Row>
        </Animated.View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bone: {
    borderRadius: theme.radius.field,
    backgroundColor: theme.color.divider,
  },
  picture: { width: theme.size.thumb, height: theme.size.thumb },
  title: { width: "60%", height: theme.space.lg },
  line: { width: "85%", height: theme.space.md },
});

export default Skeleton;
