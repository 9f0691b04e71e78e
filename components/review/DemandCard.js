import { StyleSheet, View } from "react-native";
import { formatCount, formatDollars } from "@gablemark/domain";
import theme from "../../styles/theme";
import { shortDollars } from "../../utils/deals";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Icon from "../common/Icon";
import { Column, Row } from "../common/Stack";

function Chart({ bars }) {
  const maxCount = Math.max(...bars.map(({ count }) => count));
  if (maxCount === 0) return null;
  return (
    <Row
      accessible
      role="img"
      align="flex-end"
      aria-label={bars
        .map(
          ({ price, count }) =>
            `${formatCount(count, "buyer")} at ${formatDollars(price)}`,
        )
        .join(", ")}
    >
      {bars.map(({ price, count }, index) => (
        <Column key={index} gap="hair" grow>
          <AppText variant="tag" align="center">
            {count}
          </AppText>
          <View
            style={[
              styles.bar,
              index === 0 && styles.asking,
              { height: theme.space.xs + (theme.space.xxl * count) / maxCount },
            ]}
          />
          <AppText variant="caption" align="center" numberOfLines={1}>
            {index === 0 ? "Asking" : shortDollars(price)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

function describeDemand({ demand, deal }) {
  if (!demand) {
    return {
      title: "Too little to go on",
      detail: "Demand shows once buyers have saved ten searches.",
    };
  }
  const { atAsking, atTarget, target } = demand;
  const gainsBuyers = target < deal.askingPrice && atTarget > atAsking;
  return {
    title:
      atAsking === 0
        ? "No buyer is looking at this price"
        : `${formatCount(atAsking, "buyer is", "buyers are")} looking for this deal`,
    detail: gainsBuyers
      ? `${atTarget} would be at ${formatDollars(target)}`
      : "From qualified buyers’ saved searches",
  };
}

function DemandCard({ context }) {
  const { title, detail } = describeDemand(context);
  return (
    <Card>
      <Row gap="md">
        <Icon name="people" />
        <Column gap="none" grow>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption">{detail}</AppText>
        </Column>
      </Row>
      {context.demand && <Chart bars={context.demand.chart} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: theme.space.xs,
    borderRadius: theme.space.xs,
    backgroundColor: theme.color.action,
  },
  asking: { backgroundColor: theme.color.attention },
});

export default DemandCard;
