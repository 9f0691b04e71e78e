import { useState } from "react";
import { Linking } from "react-native";
import useCalendarEvent from "../../hooks/useCalendarEvent";
import { announce } from "../../utils/announce";
import { displayZonedMoment } from "../../utils/times";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import TextButton from "../common/TextButton";

export function AddToCalendarRow({ showing, now }) {
  const { addition } = useCalendarEvent(showing, now);
  const [isDenied, setIsDenied] = useState(false);

  async function handleAdd() {
    const { status, data: outcome } = await addition.run();
    if (status === "failed") announce("Your calendar couldn’t be opened.");
    if (status === "succeeded") setIsDenied(outcome === "denied");
  }

  return (
    <ListRow
      icon="calendar-outline"
      title="Add to calendar"
      subtitle={isDenied && "Gablemark isn’t allowed to use your calendar."}
      control={
        isDenied && (
          <TextButton
            label="Settings"
            spokenLabel="Open Settings"
            onPress={() => Linking.openSettings()}
          />
        )
      }
      onPress={handleAdd}
    />
  );
}

export function OutdatedEventNotice({ showing, now }) {
  const { outdatedStart, dismissOutdated } = useCalendarEvent(showing, now);
  if (!outdatedStart) return null;
  return (
    <Notice
      tone="caution"
      icon="calendar-outline"
      title={
        showing.status === "cancelled"
          ? "Delete it from your calendar too"
          : "Move it in your calendar too"
      }
      text={`You added this showing for ${displayZonedMoment(outdatedStart, showing.timeZone)}, and we can’t change that event.`}
    >
      <TextButton
        label="I’ve done that"
        color="caution"
        onPress={dismissOutdated}
      />
    </Notice>
  );
}
