import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { formatCount, formatDollars, joinSentences } from "@gablemark/domain";
import { useConnectivity } from "../../context/ConnectivityContext";
import { useValuation } from "../../hooks/useValuation";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { Column, Row } from "../common/Stack";
import Tappable from "../common/Tappable";
import RangeBar, { describeClaim } from "./RangeBar";

function describeEstimate({ estimate, valuation, queryResult }, isOnline) {
  if (estimate) {
    return {
      title: `${formatDollars(estimate.low)} to ${formatDollars(estimate.high)}`,
      caption: joinSentences(
        "From nearby sales, in typical condition.",
        !queryResult.data.subject.pinPlaced &&
          "Wider because the pin is approximate.",
      ),
    };
  }
  if (valuation) {
    return {
      title: formatDollars(valuation.value),
      caption: `From ${formatCount(valuation.comps.length, "sale")} that you chose.`,
    };
  }
  if (queryResult.data) {
    return {
      title: "Too few sales nearby",
      caption: "Enter comps of your own to get a value.",
    };
  }
  const title = "Nearby sales";
  if (!isOnline) return { title, caption: "These need a connection." };
  if (queryResult.status === "failed")
    return { title, caption: "These didn’t load. Open them to try again." };
  return { title, caption: "Looking them up…" };
}

/** The range that nearby sales support, with the wholesaler's claim on it. It opens the comps. */
function EstimateRange({ reviewCase }) {
  const { deal, round, submission } = reviewCase;
  const navigation = useNavigation();
  const { isOnline } = useConnectivity();
  const result = useValuation(reviewCase, { shouldRefresh: true });
  const { estimate } = result;
  const { title, caption } = describeEstimate(result, isOnline);
  const claim = submission.content.arvEstimate;

  return (
    <Tappable
      label={joinSentences(
        `Comps: ${title}.`,
        caption,
        estimate && describeClaim(estimate, claim),
      )}
      style={styles.panel}
      onPress={() => navigation.navigate("Comps", { dealId: deal.id, round })}
    >
      <Row gap="xs">
        <Column gap="hair" grow>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption">{caption}</AppText>
        </Column>
        <AppText variant="pill" color="action" style={styles.link}>
          Comps
        </AppText>
        <Icon name="chevron-forward" color="action" size="iconSmall" />
      </Row>
      {estimate && <RangeBar estimate={estimate} claim={claim} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: theme.space.xs,
    padding: theme.space.md,
    borderRadius: theme.radius.field,
    borderWidth: theme.size.line,
    borderColor: theme.color.divider,
  },
  link: { flexShrink: 0 },
});

export default EstimateRange;
