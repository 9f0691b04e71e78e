import { displayZonedMoment } from "../../utils/times";
import AppText from "../common/AppText";
import Notice from "../common/Notice";
import TextButton from "../common/TextButton";

/** The time that a cancellation applies to. If the showing has moved since, `onChange` is how the user accepts its new start. */
function TimeToCancel({ showing, start, onChange }) {
  if (start === showing.start)
    return (
      <AppText variant="label">
        {displayZonedMoment(start, showing.timeZone)}
      </AppText>
    );
  return (
    <Notice
      tone="caution"
      title="This showing has just moved"
      text={`It is now on ${displayZonedMoment(showing.start, showing.timeZone)}.`}
    >
      <TextButton
        label="Continue with the new time"
        color="caution"
        onPress={() => onChange(showing.start)}
      />
    </Notice>
  );
}

export default TimeToCancel;
