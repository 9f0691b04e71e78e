import { useState } from "react";
import { formatDay, formatDollars, getItemTitle } from "@gablemark/domain";
import useNow from "../../hooks/useNow";
import { describeAssessment, joinWithDots } from "../../utils/deals";
import { displayMoment } from "../../utils/times";
import AdviceRecord from "../advice/AdviceRecord";
import EventResponses from "../advice/EventResponses";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import Sheet from "../modals/Sheet";
import EventAuthor from "../review/EventAuthor";

const describeSubmission =
  (verb) =>
  ({ content }) => ({
    icon: "paper-plane",
    title: `${verb} at ${formatDollars(content.askingPrice)}`,
  });

const appendSalePrice = (title, { salePrice }) =>
  salePrice ? `${title} at ${formatDollars(salePrice)}` : title;

const ENTRIES = {
  submit: describeSubmission("Submitted"),
  resubmit: describeSubmission("Resubmitted"),
  revise: describeSubmission("Back in review"),
  reject: ({ advice }) => ({
    icon: "close-circle",
    iconColor: "danger",
    title: "Rejected with advice",
    detail: joinWithDots(...advice.items.map(getItemTitle), advice.text),
  }),
  accept: (event) => ({
    icon: "checkmark-circle",
    title: "Accepted and listed",
    detail: describeAssessment(event),
  }),
  correctReport: (event) => ({
    icon: "create",
    title: "Damage Report corrected",
    detail: describeAssessment(event),
  }),
  moveClosingDate: ({ closingDate }) => ({
    icon: "calendar",
    title: `Closing moved to ${formatDay(closingDate)}`,
  }),
  withdraw: ({ explanation }) => ({
    icon: "arrow-undo",
    iconColor: "muted",
    title: "Withdrawn",
    detail: explanation,
  }),
  markUnderContract: (event) => ({
    icon: "document-text",
    iconColor: "info",
    title: appendSalePrice("Went under contract", event),
  }),
  markFellThrough: ({ explanation }) => ({
    icon: "alert-circle",
    iconColor: "caution",
    title: "Contract fell through",
    detail: explanation,
  }),
  markSold: (event) => ({
    icon: "ribbon",
    iconColor: "ink",
    title: appendSalePrice("Sold", event),
  }),
};

/** For an action that a later release added. */
const describeUnknownEvent = () => ({
  icon: "ellipse-outline",
  iconColor: "muted",
  title: "Deal updated",
});

function Timeline({ events }) {
  const now = useNow();
  const [opened, setOpened] = useState(null);
  const hasRounds = events[0].round > 1;
  return (
    <Section title="Timeline" testID="timeline">
      <RowGroup>
        {events.map((event) => {
          const describeEvent = ENTRIES[event.action] ?? describeUnknownEvent;
          const { detail, ...row } = describeEvent(event);
          return (
            <ListRow
              key={event.id}
              {...row}
              subtitle={joinWithDots(
                hasRounds && `Round ${event.round}`,
                displayMoment(event.at, now),
              )}
              onPress={event.advice && (() => setOpened(event))}
            >
              {detail && (
                <AppText numberOfLines={event.advice ? 3 : undefined}>
                  {detail}
                </AppText>
              )}
              <EventResponses event={event} events={events} />
              <EventAuthor event={event} />
            </ListRow>
          );
        })}
      </RowGroup>
      {opened && (
        <Sheet
          title={`Advice from round ${opened.round}`}
          onClose={() => setOpened(null)}
        >
          <AdviceRecord advice={opened.advice} />
        </Sheet>
      )}
    </Section>
  );
}

export default Timeline;
