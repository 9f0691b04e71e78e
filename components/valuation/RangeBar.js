import { StyleSheet, View } from "react-native";
import { formatDollars } from "@gablemark/domain";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import { Column, Row } from "../common/Stack";

/** The empty share of the track at each end. */
const PADDING_SHARE = 0.08;

export function describeClaim({ low, high }, claim) {
  const formatGap = (limit) =>
    `${Math.max(1, Math.round(Math.abs(claim / limit - 1) * 100))}%`;
  const theirs = `Their ${formatDollars(claim)}`;
  if (claim > high) return `${theirs} is ${formatGap(high)} above the range`;
  if (claim < low) return `${theirs} is ${formatGap(low)} below the range`;
  return `${theirs} is within the range`;
}

function LegendEntry({ markerStyle, label }) {
  return (
    <Row>
      <View style={[styles.marker, markerStyle]} />
      <AppText variant="caption" color="body">
        {label}
      </AppText>
    </Row>
  );
}

/** The estimate's range on a price axis, with the wholesaler's `claim` and the reviewer's `chosenValue` marked. */
function RangeBar({ estimate, claim, chosenValue }) {
  const { low, value, high } = estimate;
  const prices = [low, high, claim, chosenValue ?? value];
  const min = Math.min(...prices);
  const span = Math.max(...prices) - min;
  const getPercent = (price) =>
    100 * (PADDING_SHARE + ((1 - 2 * PADDING_SHARE) * (price - min)) / span);
  const positionAt = (price) => ({ left: `${getPercent(price)}%` });

  return (
    <Column gap="xs">
      <View aria-hidden style={styles.axis}>
        <View style={styles.track} />
        <View
          style={[
            styles.range,
            positionAt(low),
            { right: `${100 - getPercent(high)}%` },
          ]}
        />
        <View style={[styles.midpoint, positionAt(value)]} />
        <View
          style={[
            styles.marker,
            styles.onAxis,
            styles.claim,
            positionAt(claim),
          ]}
        />
        {chosenValue !== undefined && (
          <View
            style={[
              styles.marker,
              styles.onAxis,
              styles.chosen,
              positionAt(chosenValue),
            ]}
          />
        )}
      </View>
      {chosenValue !== undefined && (
        <LegendEntry
          markerStyle={styles.chosen}
          label={`The chosen comps give ${formatDollars(chosenValue)}`}
        />
      )}
      <LegendEntry
        markerStyle={styles.claim}
        label={describeClaim(estimate, claim)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  axis: { height: theme.size.icon, justifyContent: "center" },
  track: {
    height: theme.size.meter,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.divider,
  },
  range: {
    position: "absolute",
    height: theme.size.meter,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.action,
  },
  midpoint: {
    position: "absolute",
    width: theme.space.hair,
    height: theme.size.meter,
    backgroundColor: theme.color.card,
  },
  marker: {
    width: theme.size.iconSmall,
    height: theme.size.iconSmall,
    borderWidth: theme.space.hair,
    borderColor: theme.color.card,
  },
  onAxis: { position: "absolute", marginLeft: -theme.size.iconSmall / 2 },
  claim: {
    borderRadius: theme.space.xs,
    backgroundColor: theme.color.attention,
    transform: [{ rotate: "45deg" }],
  },
  chosen: { borderRadius: theme.radius.pill, backgroundColor: theme.color.ink },
});

export default RangeBar;
