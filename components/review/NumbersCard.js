import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { asTyped, formatDollars, spread } from "@gablemark/domain";
import theme from "../../styles/theme";
import { FigureField } from "../advice/AmountField";
import LargestRepairsButton from "../advice/LargestRepairsButton";
import PriceWorking from "../advice/PriceWorking";
import RepairsSource from "../advice/RepairsSource";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Intro from "../common/Intro";
import Notice from "../common/Notice";
import SegmentBar from "../common/SegmentBar";
import { Column, Row } from "../common/Stack";
import TextButton from "../common/TextButton";
import Sheet from "../modals/Sheet";
import EstimateRange from "../valuation/EstimateRange";

const FIGURE_NOUNS = { arv: "ARV", repairs: "repairs" };

export function describePricing({ target, gap }, askingPrice) {
  const asking = `Asking is ${formatDollars(askingPrice)}.`;
  if (target === null)
    return {
      title: "No price works",
      color: "danger",
      text: `These figures leave buyers no room. ${asking}`,
    };
  const text = `Buyers can pay up to ${formatDollars(target)}. ${asking}`;
  if (gap > 0)
    return { title: `${formatDollars(gap)} over`, color: "danger", text };
  return {
    title: gap === 0 ? "Right at the limit" : `${formatDollars(-gap)} to spare`,
    text,
  };
}

/** `uncheckedNoun` names the figures that are still the wholesaler's. With one, the verdict has no color. */
function Verdict({ context: { deal, pricing }, uncheckedNoun }) {
  const { title, text, color } = describePricing(pricing, deal.askingPrice);
  const affordable = Math.min(deal.askingPrice, pricing.target ?? 0);
  return (
    <>
      {uncheckedNoun ? (
        <Intro
          color="ink"
          title={`${title} on their ${uncheckedNoun}`}
          text={`Not checked yet. Asking is ${formatDollars(deal.askingPrice)}.`}
        />
      ) : (
        <Intro color={color} title={title} text={text} />
      )}
      <SegmentBar
        label="The asking price against what buyers can pay"
        segments={[
          { amount: affordable, color: uncheckedNoun ? "muted" : "action" },
          {
            amount: deal.askingPrice - affordable,
            color: uncheckedNoun ? "ink" : "danger",
          },
          { amount: -pricing.gap, color: "divider" },
        ]}
      />
    </>
  );
}

function Line({ label, theirs, variant = "body", children }) {
  const color = variant === "caption" ? "muted" : "ink";
  const { fontScale } = useWindowDimensions();
  const width =
    theme.size.figureColumn * Math.min(fontScale, theme.largestFontScale);
  return (
    <Row gap="xs" wrap>
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
      <Row style={styles.values}>
        <AppText variant={variant === "label" ? "body" : variant} color={color}>
          {theirs}
        </AppText>
        <View style={[styles.yours, { width }]}>{children}</View>
      </Row>
    </Row>
  );
}

const DerivedAmount = ({ amount, ...props }) => (
  <AppText
    variant="label"
    color={amount < 0 ? "danger" : "ink"}
    align="right"
    style={styles.inset}
    {...props}
  >
    {formatDollars(amount)}
  </AppText>
);

function FigureTable({ reviewState }) {
  const { context, figuresError, refresh } = reviewState;
  const { deal, pricing, isReportComplete } = context;
  const { askingPrice, arvEstimate, repairEstimate } = deal;
  const [isTyping, setIsTyping] = useState(false);

  function handleBlur() {
    setIsTyping(false);
    refresh();
  }

  const renderField = (name, label) => (
    <FigureField
      name={name}
      label={label}
      reviewState={reviewState}
      hideLabel
      compact
      prefix={null}
      placeholder="Not set"
      onFocus={() => setIsTyping(true)}
      onBlur={handleBlur}
    />
  );

  return (
    <Column gap="xs">
      <Line variant="caption" theirs="Theirs">
        <AppText variant="caption" align="right" style={styles.inset}>
          Yours
        </AppText>
      </Line>
      <Line label="After-repair value" theirs={formatDollars(arvEstimate)}>
        {renderField("arv", "Your after-repair value")}
      </Line>
      <Line label="Repairs" theirs={formatDollars(repairEstimate)}>
        {isReportComplete ? (
          <DerivedAmount testID="own-repairs" amount={pricing.repairs} />
        ) : (
          renderField("repairs", "Your repairs")
        )}
      </Line>
      <Line
        variant="label"
        label="Spread"
        theirs={formatDollars(
          spread({ arv: arvEstimate, askingPrice, repairs: repairEstimate }),
        )}
      >
        <DerivedAmount testID="own-spread" amount={pricing.spread} />
      </Line>
      <Notice tone="danger" text={!isTyping && figuresError} />
    </Column>
  );
}

/** The wholesaler's figures beside the reviewer's own, and what those make of the price. */
function NumbersCard({ reviewCase, reviewState }) {
  const { context, editor, refresh } = reviewState;
  const { deal, figures, pricing, isReportComplete, repairList } = context;
  const [showsMath, setShowsMath] = useState(false);
  const unchecked = Object.keys(FIGURE_NOUNS).filter(
    (name) => figures[name] === null,
  );
  const uncheckedNoun =
    unchecked.length > 1 ? "figures" : FIGURE_NOUNS[unchecked[0]];
  const estimates = { arv: deal.arvEstimate, repairs: deal.repairEstimate };
  const improved = unchecked.filter(
    (name) => pricing[name] !== estimates[name],
  );
  const reportLacksArv =
    figures.arv === null && (isReportComplete || repairList.length > 0);

  function handleConfirm() {
    const confirmed = unchecked.map((name) => [name, asTyped(pricing[name])]);
    editor.saveValues({ figures: Object.fromEntries(confirmed) });
    refresh();
  }

  return (
    <Card>
      <Verdict context={context} uncheckedNoun={uncheckedNoun} />
      <FigureTable reviewState={reviewState} />
      {improved.map((name) => (
        <AppText key={name} variant="caption">
          {`They changed their ${FIGURE_NOUNS[name]} after our advice. The earlier ${formatDollars(pricing[name])} counts until you set yours.`}
        </AppText>
      ))}
      {reportLacksArv && (
        <Notice
          tone="caution"
          text="Your report has no after-repair value while this is blank."
        />
      )}
      <RepairsSource reviewState={reviewState} />
      <EstimateRange reviewCase={reviewCase} />
      <Row gap="lg" wrap>
        <TextButton
          label="See the math"
          icon="calculator-outline"
          onPress={() => setShowsMath(true)}
        />
        <LargestRepairsButton reviewState={reviewState} />
        {uncheckedNoun && (
          <TextButton
            label={`Confirm their ${uncheckedNoun}`}
            icon="checkmark"
            onPress={handleConfirm}
          />
        )}
      </Row>
      {showsMath && (
        <Sheet title="The math" onClose={() => setShowsMath(false)}>
          <PriceWorking
            figures={pricing}
            reviewerArv={figures.arv}
            reviewPolicy={context.reviewPolicy}
            repairList={repairList}
            valuation={context.valuation}
            deal={deal}
            target={pricing.target}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  values: { marginLeft: "auto" },
  yours: { marginLeft: theme.space.xs },
  inset: { paddingRight: theme.space.sm, paddingVertical: theme.space.hair },
});

export default NumbersCard;
