import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  asTyped,
  figuresFormSchema,
  formatDollars,
  isReportStarted,
  readReportForm,
  spread,
} from "@gablemark/domain";
import { useDraftForm } from "../../hooks/useDraft";
import useReviewDraft from "../../hooks/useReviewDraft";
import theme from "../../styles/theme";
import PriceWorking from "../advice/PriceWorking";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Intro from "../common/Intro";
import Notice from "../common/Notice";
import SegmentBar from "../common/SegmentBar";
import { Column, Row } from "../common/Stack";
import TextButton from "../common/TextButton";
import MoneyField from "../fields/MoneyField";
import Sheet from "../modals/Sheet";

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

/** The wholesaler's figures beside the reviewer's own, and what those make of the price. */
function NumbersCard({ reviewCase, values, context }) {
  const reviewDraft = useReviewDraft(reviewCase);
  const { deal, pricing, standard, repairList } = context;
  const form = useDraftForm(
    reviewDraft.draft,
    reviewDraft.getPartName("figures"),
    {
      schema: figuresFormSchema,
      initial: values.figures,
    },
  );
  const [showsWorking, setShowsWorking] = useState(false);
  const [typing, setTyping] = useState(false);
  const validationError =
    !typing &&
    figuresFormSchema.safeParse(values.figures).error?.issues[0].message;
  const { totalRepairs, report } = readReportForm(values.report);
  const affordable = Math.min(deal.askingPrice, pricing.target ?? 0);

  /** Otherwise the report would publish the ARV that it was started with. */
  function copyArvToReport() {
    if (!isReportStarted(values.report)) return;
    reviewDraft.saveValues({
      report: { ...values.report, assessedArv: form.getValues("arv") },
    });
  }

  const renderFigure = (name, label, theirs, onChanged) => (
    <Line label={label} theirs={formatDollars(theirs)}>
      <MoneyField
        name={name}
        label={`Your ${label.toLowerCase()}`}
        hideLabel
        compact
        prefix={null}
        placeholder="Same"
        onChanged={onChanged}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
      />
    </Line>
  );

  return (
    <Card>
      <Intro {...describePricing(pricing, deal.askingPrice)} />
      <SegmentBar
        label="The asking price against what buyers can pay"
        segments={[
          { amount: affordable, color: "action" },
          { amount: deal.askingPrice - affordable, color: "danger" },
          { amount: -pricing.gap, color: "divider" },
        ]}
      />
      <FormProvider {...form}>
        <Column gap="xs">
          <Line variant="caption" theirs="Theirs">
            <AppText variant="caption" align="right" style={styles.inset}>
              Yours
            </AppText>
          </Line>
          {renderFigure(
            "arv",
            "After-repair value",
            deal.arvEstimate,
            copyArvToReport,
          )}
          {renderFigure("repairs", "Repairs", deal.repairEstimate)}
          <Line
            variant="label"
            label="Spread"
            theirs={formatDollars(
              spread({
                arv: deal.arvEstimate,
                askingPrice: deal.askingPrice,
                repairs: deal.repairEstimate,
              }),
            )}
          >
            <AppText
              testID="own-spread"
              variant="label"
              color={pricing.spread < 0 ? "danger" : "ink"}
              align="right"
              style={styles.inset}
            >
              {formatDollars(pricing.spread)}
            </AppText>
          </Line>
        </Column>
      </FormProvider>
      <AppText variant="caption">
        Spread is the after-repair value less price and repairs.
      </AppText>
      <Notice tone="danger" text={validationError} />
      <Row gap="lg" wrap>
        <TextButton
          label="See the math"
          icon="calculator-outline"
          onPress={() => setShowsWorking(true)}
        />
        {report.assessedArv !== null &&
          report.assessedArv !== context.figures.arv && (
            <TextButton
              label={`Use the report’s ${formatDollars(report.assessedArv)} ARV`}
              icon="document-text-outline"
              onPress={() => form.setValue("arv", asTyped(report.assessedArv))}
            />
          )}
        {totalRepairs > 0 && totalRepairs !== context.figures.repairs && (
          <TextButton
            label={`Use the report’s ${formatDollars(totalRepairs)} repairs`}
            icon="document-text-outline"
            onPress={() => form.setValue("repairs", asTyped(totalRepairs))}
          />
        )}
      </Row>
      {showsWorking && (
        <Sheet title="The math" onClose={() => setShowsWorking(false)}>
          <PriceWorking
            figures={pricing}
            standard={standard}
            repairList={repairList}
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
