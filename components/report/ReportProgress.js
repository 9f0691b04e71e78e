import {
  bigTicketCauses,
  formatDollars,
  priceDeal,
  readReportForm,
  joinSentences,
  SYSTEMS,
} from "@gablemark/domain";
import useDebouncedWatch from "../../hooks/useDebouncedWatch";
import Card from "../common/Card";
import Figures from "../common/Figures";
import Intro from "../common/Intro";
import Notice from "../common/Notice";
import StepsDone from "../common/StepsDone";
import TextButton from "../common/TextButton";
import { describePricing } from "../review/NumbersCard";

const SYSTEM_COUNT = Object.keys(SYSTEMS).length;

function totalsOf(values) {
  const { report, totalRepairs, systemsDone } = readReportForm(values);
  return {
    arv: report.assessedArv,
    repairs: totalRepairs,
    systemsDone,
    bigTickets: report.items.filter((item) => bigTicketCauses(item).length > 0)
      .length,
  };
}

/** The running total, and a warning once the report's figures sink the price. */
function ReportProgress({ deal, standard, onReject }) {
  const { arv, repairs, systemsDone, bigTickets } = useDebouncedWatch(totalsOf);
  const pricing = priceDeal({
    askingPrice: deal.askingPrice,
    arv: arv ?? deal.arvEstimate,
    repairs,
    standard,
  });
  const { title, text } = describePricing(pricing, deal.askingPrice);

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
            value: bigTickets,
            color: bigTickets > 0 ? "danger" : "ink",
          },
          {
            label: arv === null ? "Spread on their ARV" : "Spread",
            value: formatDollars(pricing.spread),
            color: pricing.spread < 0 ? "danger" : "ink",
          },
        ]}
      />
      {pricing.gap > 0 && (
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
      )}
    </Card>
  );
}

export default ReportProgress;
