import {
  bigTicketCauses,
  formatDollars,
  priceDeal,
  readReportForm,
  joinSentences,
  SYSTEM_COUNT,
} from "@gablemark/domain";
import useDebouncedWatch from "../../hooks/useDebouncedWatch";
import Card from "../common/Card";
import Figures from "../common/Figures";
import Intro from "../common/Intro";
import Notice from "../common/Notice";
import StepsDone from "../common/StepsDone";
import TextButton from "../common/TextButton";
import { describePricing } from "../review/NumbersCard";

function selectTotals(values) {
  const { report, totalRepairs, systemsDone } = readReportForm(values);
  return {
    arv: report.assessedArv,
    repairs: totalRepairs,
    systemsDone,
    bigTicketCount: report.items.filter(
      (item) => bigTicketCauses(item).length > 0,
    ).length,
  };
}

function useReportTotals(deal, reviewPolicy) {
  const totals = useDebouncedWatch(selectTotals);
  const pricing = priceDeal({
    askingPrice: deal.askingPrice,
    arv: totals.arv ?? deal.arvEstimate,
    repairs: totals.repairs,
    standard: reviewPolicy,
  });
  return { ...totals, pricing };
}

/** Shows once the report's figures put the asking price over the target. It goes last, so that appearing moves no control. */
export function PriceWarning({ deal, reviewPolicy, onReject }) {
  const { pricing, systemsDone } = useReportTotals(deal, reviewPolicy);
  if (pricing.gap <= 0) return null;
  const { title, text } = describePricing(pricing, deal.askingPrice);
  return (
    <Notice
      tone="caution"
      title={title}
      text={joinSentences(
        text,
        systemsDone < SYSTEM_COUNT &&
          "This counts only the systems done so far.",
      )}
    >
      {onReject && (
        <TextButton
          label="Reject with these figures"
          color="caution"
          icon="arrow-redo-outline"
          onPress={onReject}
        />
      )}
    </Notice>
  );
}

function ReportProgress({ deal, reviewPolicy }) {
  const { arv, repairs, systemsDone, bigTicketCount, pricing } =
    useReportTotals(deal, reviewPolicy);
  return (
    <Card>
      <Intro title={`${formatDollars(repairs)} in repairs`} />
      <StepsDone
        label="Systems assessed"
        done={systemsDone}
        total={SYSTEM_COUNT}
      />
      <Figures
        figures={[
          {
            label: "Big-ticket items",
            value: bigTicketCount,
            color: bigTicketCount > 0 ? "danger" : "ink",
          },
          {
            label: arv === null ? "Spread on their ARV" : "Spread",
            value: formatDollars(pricing.spread),
            color: pricing.spread < 0 ? "danger" : "ink",
          },
        ]}
      />
    </Card>
  );
}

export default ReportProgress;
