import { useState } from "react";
import { formatCount, overlaps, SLOT } from "@gablemark/domain";
import { useRemoveTime } from "../../hooks/useAvailability";
import useNow from "../../hooks/useNow";
import { joinWithDots } from "../../utils/deals";
import {
  displayPropertyClock,
  displayRange,
  displayRelativeDate,
} from "../../utils/times";
import Chip from "../common/Chip";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import ConfirmSheet from "../modals/ConfirmSheet";

const SHOWN_AT_FIRST = 4;

function RemoveTimeSheet({ window: { id, name, bookings }, onClose }) {
  const removal = useRemoveTime();

  async function handleConfirm() {
    const { status } = await removal.run({ windowId: id, bookings });
    if (status === "succeeded") onClose();
  }

  return (
    <ConfirmSheet
      title="Remove this time?"
      text={`${name}. ${bookings > 0 ? `This cancels ${formatCount(bookings, "booked showing")}, and we’ll tell the ${bookings === 1 ? "buyer" : "buyers"}.` : "Nobody has booked it."}`}
      confirmLabel={bookings > 0 ? "Remove and cancel" : "Remove"}
      keepLabel="Keep it"
      task={removal}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

function OpenTimes({ windows, taken, timeZone }) {
  const now = useNow();
  const [showsAll, setShowsAll] = useState(false);
  const [removingId, setRemovingId] = useState(null);
  const open = windows
    .filter(({ end }) => end > now)
    .map((window) => ({
      ...window,
      name: `${displayRelativeDate(window.start, now)}, ${displayRange(window)}`,
      bookings: taken.filter(
        ({ start }) =>
          start > now && overlaps({ start, end: start + SLOT }, window),
      ).length,
    }));
  const removing = open.find(({ id }) => id === removingId);
  const hidden = showsAll ? 0 : open.length - SHOWN_AT_FIRST;

  return (
    <Section title="Open times">
      <RowGroup>
        {(hidden > 0 ? open.slice(0, SHOWN_AT_FIRST) : open).map(
          ({ id, name, start, end, bookings }) => (
            <ListRow
              key={id}
              title={displayRelativeDate(start, now)}
              subtitle={joinWithDots(
                displayRange({ start, end }),
                displayPropertyClock(start, timeZone),
              )}
              trailing={
                bookings > 0 && (
                  <Chip label={`${bookings} booked`} tone="good" />
                )
              }
              control={
                <IconButton
                  icon="trash-outline"
                  label={`Remove ${name}`}
                  color="muted"
                  onPress={() => setRemovingId(id)}
                />
              }
            />
          ),
        )}
        {hidden > 0 && (
          <ListRow
            title={`Show ${hidden} more`}
            titleColor="action"
            trailing={<Icon name="chevron-down" size="iconSmall" />}
            onPress={() => setShowsAll(true)}
          />
        )}
        {open.length === 0 && (
          <ListRow
            icon="alert-circle"
            iconColor="caution"
            title="No times yet, so nobody can book."
          />
        )}
      </RowGroup>
      {removing && (
        <RemoveTimeSheet
          window={removing}
          onClose={() => setRemovingId(null)}
        />
      )}
    </Section>
  );
}

export default OpenTimes;
