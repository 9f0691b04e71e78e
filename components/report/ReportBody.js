import { StyleSheet } from "react-native";
import {
  bigTicketCauses,
  formatCount,
  formatDay,
  formatDollars,
  formatList,
  sum,
  summarizeReport,
  SYSTEMS,
} from "@gablemark/domain";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Figures from "../common/Figures";
import Intro from "../common/Intro";
import Notice from "../common/Notice";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import SegmentBar from "../common/SegmentBar";
import { Column } from "../common/Stack";
import PhotoRow, { unlabeled } from "../media/PhotoRow";
import CostChart from "./CostChart";
import SystemSummary from "./SystemSummary";

export const describeBasis = ({ basis, assessedOn }) =>
  `${basis === "visit" ? "Visited" : "From photos,"} ${formatDay(assessedOn)}`;

const nouns = (systems) =>
  formatList(systems.map((system) => SYSTEMS[system].noun));

function Systems({ title, items }) {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {items.map((item) => (
          <Column key={item.system} gap="sm" style={styles.system}>
            <SystemSummary item={item} />
            {Boolean(item.notes) && <AppText>{item.notes}</AppText>}
            <PhotoRow photos={unlabeled(item.photoKeys)} />
            {item.bigTicket && (
              <AppText variant="caption">{`Flagged because it ${formatList(bigTicketCauses(item))}.`}</AppText>
            )}
          </Column>
        ))}
      </RowGroup>
    </Section>
  );
}

/** The Damage Report as buyers read it. */
function ReportBody({ report }) {
  const { items: unsorted, totalRepairs } = summarizeReport(report.items);
  const items = unsorted.sort((a, b) => b.cost - a.cost);
  const big = items.filter(({ bigTicket }) => bigTicket);
  const rest = items.filter(({ bigTicket }) => !bigTicket);
  const unseen = items
    .filter((item) => item.unseen)
    .map(({ system }) => system);

  return (
    <>
      <Card>
        <Intro
          title={`${formatDollars(totalRepairs)} in repairs`}
          text={
            big.length > 0
              ? `${formatCount(big.length, "big-ticket item makes", "big-ticket items make")} up ${formatDollars(sum(big.map(({ cost }) => cost)))} of it.`
              : "No big-ticket items."
          }
        />
        {totalRepairs > 0 && (
          <SegmentBar
            label="Big-ticket items’ share of the repairs"
            segments={[...big, ...rest].map(({ cost, bigTicket }) => ({
              amount: cost,
              color: bigTicket ? "danger" : "action",
            }))}
          />
        )}
        <Figures
          figures={[
            { label: "As-is value", value: formatDollars(report.asIsValue) },
            {
              label: "After-repair value",
              value: formatDollars(report.assessedArv),
            },
          ]}
        />
      </Card>
      {unseen.length > 0 && (
        <Notice
          tone="caution"
          icon="eye-off-outline"
          text={`Not seen: ${nouns(unseen)}. The cost shown is an allowance, so check it at your showing.`}
        />
      )}
      <Systems title="Big-ticket items" items={big} />
      <Systems
        title={big.length > 0 ? "Everything else" : "Systems"}
        items={rest}
      />
      {totalRepairs > 0 && (
        <Section title="Cost by system">
          <CostChart items={items.filter(({ cost }) => cost > 0)} />
        </Section>
      )}
      <Section title="Reviewer’s summary">
        <Card>
          <AppText color="ink">{report.summary}</AppText>
          {report.notApplicable.length > 0 && (
            <AppText variant="caption">{`Not applicable: ${nouns(report.notApplicable)}.`}</AppText>
          )}
          <AppText variant="caption">{`${describeBasis(report)}. This report is not a licensed inspection, and its values are estimates, not an appraisal.`}</AppText>
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  system: { paddingVertical: theme.space.md },
});

export default ReportBody;
