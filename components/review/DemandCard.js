import { StyleSheet, View } from "react-native";
import {
  formatCount,
  demandAt,
  formatDollars,
  LEAST_PRICE,
} from "@gablemark/domain";
import theme from "../../styles/theme";
import { shortDollars } from "../../utils/deals";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Icon from "../common/Icon";
import { Column, Row } from "../common/Stack";

const STEPS = [0, 1, 2, 3, 4];
const USUAL_STEP_PERCENT = 5;

/** From the asking price down to the target, or by a fifth when the target is nearer than that shows. */
function pricesToChart(askingPrice, target) {
  const isFar = target !== null && target <= askingPrice * 0.9;
  const step = isFar
    ? (askingPrice - target) / STEPS.at(-1)
    : (askingPrice * USUAL_STEP_PERCENT) / 100;
  return STEPS.map((count) =>
    Math.max(LEAST_PRICE, Math.round(askingPrice - count * step)),
  );
}

function Chart({ bars }) {
  const tallest = Math.max(1, ...bars.map(({ buyers }) => buyers));
  return (
    <Row
      accessible
      role="img"
      align="flex-end"
      aria-label={bars
        .map(
          ({ price, buyers }) =>
            `${formatCount(buyers, "buyer")} at ${formatDollars(price)}`,
        )
        .join(", ")}
    >
      {bars.map(({ price, buyers }, at) => (
        <Column key={at} gap="hair" grow>
          <AppText variant="tag" align="center">
            {buyers}
          </AppText>
          <View
            style={[
              styles.bar,
              at === 0 && styles.asking,
              { height: theme.space.xs + (theme.space.xxl * buyers) / tallest },
            ]}
          />
          <AppText variant="caption" align="center" numberOfLines={1}>
            {at === 0 ? "Asking" : shortDollars(price)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

function describeDemand({ appetite, deal, pricing }) {
  if (!appetite) {
    return {
      title: "Too little to go on",
      detail: "Demand shows once buyers have saved ten searches.",
    };
  }
  const { target, gap } = pricing;
  const countAtAsking = demandAt(appetite, deal.askingPrice, pricing);
  const countAtTarget =
    target !== null && gap > 0 ? demandAt(appetite, target, pricing) : 0;
  return {
    title:
      countAtAsking === 0
        ? "No buyer is looking at this price"
        : `${formatCount(countAtAsking, "buyer is", "buyers are")} looking for this deal`,
    detail:
      countAtTarget === 0
        ? "From buyers’ saved searches"
        : `${countAtTarget} would be at ${formatDollars(target)}`,
  };
}

function DemandCard({ context }) {
  const { appetite, deal, pricing } = context;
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
      {appetite && (
        <Chart
          bars={pricesToChart(deal.askingPrice, pricing.target).map(
            (price) => ({
              price,
              buyers: demandAt(appetite, price, pricing),
            }),
          )}
        />
      )}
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
