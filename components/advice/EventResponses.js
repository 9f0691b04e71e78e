import { getItemTitle, listRaisedItems, VERDICTS } from "@gablemark/domain";
import AppText from "../common/AppText";

/** The replies sent with a submission, or the verdicts of a decision, each under the item that it is about. */
function EventResponses({ event, events }) {
  const { replies = {}, verdicts = {} } = event;
  const earlierEvents = events.filter(({ round }) => round < event.round);

  return listRaisedItems(earlierEvents).map((item) => {
    const { reason } = item;
    const reply = replies[reason];
    if (reply)
      return (
        <AppText key={reason}>
          <AppText variant="label">{`${reply.disagrees ? "Disagreed with" : "Reply to"} “${getItemTitle(item)}”: `}</AppText>
          {reply.text}
        </AppText>
      );
    return (
      reason in verdicts && (
        <AppText key={reason}>
          <AppText variant="label">{`${VERDICTS[verdicts[reason]].label}: `}</AppText>
          {getItemTitle(item)}
        </AppText>
      )
    );
  });
}

export default EventResponses;
