import {
  describeBasis,
  formatCount,
  formatDollars,
  formatList,
  isSoundItem,
  joinSentences,
  sum,
  summarizeReport,
  SYSTEMS,
} from "@gablemark/domain";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Collapsible from "../common/Collapsible";
import Figures from "../common/Figures";
import Intro from "../common/Intro";
import Notice from "../common/Notice";
import Section from "../common/Section";
import SegmentBar from "../common/SegmentBar";
import { Column } from "../common/Stack";
import SystemList from "./SystemList";

const formatSystemList = (systems) =>
  formatList(systems.map((system) => SYSTEMS[system].noun));

const formatItemList = (items) =>
  formatSystemList(items.map(({ system }) => system));

function describeBigTickets(items) {
  if (items.length === 0) return "No big-ticket items.";
  const cost = formatDollars(sum(items.map((item) => item.cost)));
  return `${formatCount(items.length, "big-ticket item makes", "big-ticket items make")} up ${cost} of it.`;
}

function SystemSection({ title, items }) {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <SystemList items={items} />
    </Section>
  );
}

/** The Damage Report as buyers read it. */
function ReportBody({ report }) {
  const { items, totalRepairs } = summarizeReport(report.items);
  const soundItems = items.filter(isSoundItem);
  const defects = items
    .filter((item) => !isSoundItem(item))
    .sort((a, b) => b.cost - a.cost);
  const bigTickets = defects.filter(({ bigTicket }) => bigTicket);
  const smallerDefects = defects.filter(({ bigTicket }) => !bigTicket);
  const unseenItems = defects.filter(({ unseen }) => unseen);

  return (
    <>
      <Card>
        <Intro
          title={`${formatDollars(totalRepairs)} in repairs`}
          text={report.summary}
        />
        <Column gap="xs">
          {totalRepairs > 0 && (
            <SegmentBar
              label="Big-ticket items’ share of the repairs"
              segments={[...bigTickets, ...smallerDefects].map((item) => ({
                amount: item.cost,
                color: item.bigTicket ? "danger" : "action",
              }))}
            />
          )}
          <AppText variant="caption">{describeBigTickets(bigTickets)}</AppText>
        </Column>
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
      {unseenItems.length > 0 && (
        <Notice
          tone="caution"
          icon="eye-off-outline"
          text={`Not seen: ${formatItemList(unseenItems)}. The cost shown is an allowance, so check it at your showing.`}
        />
      )}
      <SystemSection title="Big-ticket items" items={bigTickets} />
      <SystemSection
        title={bigTickets.length > 0 ? "Smaller items" : "What needs work"}
        items={smallerDefects}
      />
      {soundItems.length > 0 && (
        <Collapsible
          title={formatCount(soundItems.length, "sound system")}
          summary={soundItems
            .map(({ system }) => SYSTEMS[system].label)
            .join(", ")}
        >
          <SystemList items={soundItems} />
        </Collapsible>
      )}
      <AppText variant="caption">
        {joinSentences(
          report.notApplicable.length > 0 &&
            `Not applicable: ${formatSystemList(report.notApplicable)}.`,
          `${describeBasis(report)}.`,
          "This report is not a licensed inspection, and its values are estimates, not an appraisal.",
        )}
      </AppText>
    </>
  );
}

export default ReportBody;
