import { useState } from "react";
import {
  formatCount,
  getBookingDeadline,
  getSlotRange,
  isAfterClosing,
  overlaps,
} from "@gablemark/domain";
import {
  useOpenWindows,
  useRemoveTime,
  useTakenSlots,
} from "../../hooks/useAvailability";
import useNow from "../../hooks/useNow";
import { displayRelativeDate, displayZonedRange } from "../../utils/times";
import Chip from "../common/Chip";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import ListRow from "../common/ListRow";
import Loaded from "../common/Loaded";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import ConfirmSheet from "../modals/ConfirmSheet";

const FIRST_PAGE_SIZE = 5;

function RemoveTimeSheet({ window: { id, name, bookings }, onClose }) {
  const removal = useRemoveTime();

  return (
    <ConfirmSheet
      title="Remove this time?"
      text={`${name}. ${bookings > 0 ? `This cancels ${formatCount(bookings, "booked showing")}, and we’ll tell the ${bookings === 1 ? "buyer" : "buyers"}.` : "Nobody has booked it."}`}
      confirmLabel={bookings > 0 ? "Remove and cancel" : "Remove"}
      keepLabel="Keep it"
      task={removal}
      onConfirm={() => removal.run({ windowId: id, bookings })}
      onClose={onClose}
    />
  );
}

function WindowChip({ window, deal, now }) {
  if (window.bookings > 0)
    return <Chip label={`${window.bookings} booked`} tone="good" />;
  if (isAfterClosing(deal, window.start))
    return <Chip label="After closing" tone="caution" />;
  if (getBookingDeadline(deal, [window]) < now)
    return <Chip label="Too soon" tone="caution" />;
  return null;
}

function OpenTimes({ deal }) {
  const now = useNow();
  const windowsResult = useOpenWindows(deal.id, FIRST_PAGE_SIZE);
  const takenSlots = useTakenSlots(deal.id).data ?? [];
  const [removedId, setRemovedId] = useState(null);
  const windows = (windowsResult.data ?? [])
    .filter(({ end }) => end > now)
    .map((window) => ({
      ...window,
      name: `${displayRelativeDate(window.start, now)}, ${displayZonedRange(window, deal.timeZone)}`,
      bookings: takenSlots.filter(
        ({ start }) => start > now && overlaps(getSlotRange(start), window),
      ).length,
    }));
  // A full page's last row is held back, so that "Show more" always has one to show.
  const visibleWindows = windowsResult.hasMore ? windows.slice(0, -1) : windows;
  const removedWindow = windows.find(({ id }) => id === removedId);

  const renderRows = () => (
    <RowGroup>
      {visibleWindows.map((window) => (
        <ListRow
          key={window.id}
          title={displayRelativeDate(window.start, now)}
          subtitle={displayZonedRange(window, deal.timeZone)}
          trailing={<WindowChip window={window} deal={deal} now={now} />}
          control={
            <IconButton
              icon="trash-outline"
              label={`Remove ${window.name}`}
              color="muted"
              onPress={() => setRemovedId(window.id)}
            />
          }
        />
      ))}
      {windowsResult.hasMore && (
        <ListRow
          title="Show more"
          titleColor="action"
          trailing={<Icon name="chevron-down" size="iconSmall" />}
          onPress={windowsResult.loadMore}
        />
      )}
      {windows.length === 0 && !windowsResult.hasMore && (
        <ListRow
          icon="alert-circle"
          iconColor="caution"
          title="No times yet, so nobody can book."
        />
      )}
    </RowGroup>
  );

  return (
    <Section title="Open times">
      <Loaded queryResult={windowsResult} rows={1}>
        {renderRows}
      </Loaded>
      {removedWindow && (
        <RemoveTimeSheet
          window={removedWindow}
          onClose={() => setRemovedId(null)}
        />
      )}
    </Section>
  );
}

export default OpenTimes;
