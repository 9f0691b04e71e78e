import { getSlotRange } from "@gablemark/domain";
import { useTakenSlots } from "../../hooks/useAvailability";
import useNow from "../../hooks/useNow";
import { sectionsBy } from "../../utils/sections";
import { displayRelativeDate, displayZonedRange } from "../../utils/times";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";

/** A live deal's upcoming showings as its wholesaler sees them: times without names. */
function BookedTimes({ deal }) {
  const now = useNow();
  const slots = useTakenSlots(deal.id).data ?? [];
  const days = sectionsBy(
    slots.filter(({ start }) => start > now),
    ({ start }) => displayRelativeDate(start, now),
  );
  if (days.length === 0) return null;

  return (
    <Section title="Upcoming showings">
      <RowGroup>
        {deal.occupancy === "occupied" && (
          <ListRow
            icon="people-outline"
            iconColor="caution"
            title="Please let the occupant know."
          />
        )}
        {days.map(({ title, rows }) => (
          <ListRow
            key={title}
            icon="calendar-outline"
            title={title}
            subtitle={rows
              .map(({ start }) =>
                displayZonedRange(getSlotRange(start), deal.timeZone),
              )
              .join("\n")}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export default BookedTimes;
