import { useState } from "react";
import { formatDay, formatDollars, itemTitle } from "@gablemark/domain";
import useNow from "../../hooks/useNow";
import { joinWithDots } from "../../utils/deals";
import { displayMoment } from "../../utils/times";
import AdviceRecord from "../advice/AdviceRecord";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import Sheet from "../modals/Sheet";

const sent =
  (verb) =>
  ({ content }) => ({
    icon: "paper-plane",
    title: `${verb} at ${formatDollars(content.askingPrice)}`,
  });

const assessed = ({ assessedArv, totalRepairs }) =>
  `ARV ${formatDollars(assessedArv)}, repairs ${formatDollars(totalRepairs)}`;

const ENTRIES = {
  submit: sent("Submitted"),
  resubmit: sent("Resubmitted"),
  revise: sent("Back in review"),
  reject: ({ advice }) => ({
    icon: "close-circle",
    iconColor: "danger",
    title: "Rejected with advice",
    detail: joinWithDots(...advice.items.map(itemTitle), advice.text),
  }),
  accept: (event) => ({
    icon: "checkmark-circle",
    title: "Accepted and listed",
    detail: assessed(event),
  }),
  correctReport: (event) => ({
    icon: "create",
    title: "Damage Report corrected",
    detail: assessed(event),
  }),
  moveClosingDate: ({ closingDate }) => ({
    icon: "calendar",
    title: `Closing moved to ${formatDay(closingDate)}`,
  }),
  withdraw: () => ({
    icon: "arrow-undo",
    iconColor: "muted",
    title: "Withdrawn",
  }),
  markUnderContract: () => ({
    icon: "document-text",
    iconColor: "info",
    title: "Went under contract",
  }),
  markSold: () => ({ icon: "ribbon", iconColor: "ink", title: "Sold" }),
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
              {detail && <AppText numberOfLines={3}>{detail}</AppText>}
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
