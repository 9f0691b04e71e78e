import { getAccessReleaseTime, isAccessReleased } from "@gablemark/domain";
import { useAccessInstructions } from "../../hooks/useAccessInstructions";
import { displayZonedMoment } from "../../utils/times";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Loaded from "../common/Loaded";
import Notice from "../common/Notice";
import Section from "../common/Section";
import TextButton from "../common/TextButton";

function ReleasedInstructions({ showing }) {
  const queryResult = useAccessInstructions(showing);

  function renderAccess({ instructions, accessRevision, fetchedAt }) {
    const isOutdated =
      accessRevision < showing.accessRevision && !queryResult.isLoading;
    return (
      <Card gap="sm">
        {isOutdated && (
          <Notice
            tone="caution"
            text="These have changed since, and the new ones haven’t loaded."
          >
            <TextButton
              label="Try again"
              color="caution"
              onPress={queryResult.retry}
            />
          </Notice>
        )}
        {instructions ? (
          <AppText variant="input" color="ink" selectable>
            {instructions}
          </AppText>
        ) : (
          <AppText>
            We haven’t posted the access instructions yet. We’ll tell you as
            soon as we do.
          </AppText>
        )}
        <AppText variant="caption">
          Fetched {displayZonedMoment(fetchedAt, showing.timeZone)}
        </AppText>
      </Card>
    );
  }

  return (
    <Loaded queryResult={queryResult} rows={1}>
      {renderAccess}
    </Loaded>
  );
}

/** How the buyer gets into a showing that they hold. */
function AccessSection({ showing, now }) {
  const releaseTime = getAccessReleaseTime(showing);
  return (
    <Section title="Getting in">
      {isAccessReleased(showing, now) ? (
        <ReleasedInstructions showing={showing} />
      ) : (
        <Notice
          icon="lock-closed-outline"
          title="Instructions come 24 hours ahead"
          text={`Open this screen after ${displayZonedMoment(releaseTime, showing.timeZone)}. They then stay on your phone, even with no signal.`}
        />
      )}
      {showing.occupancy === "occupied" && (
        <Notice
          icon="people-outline"
          text="People live here. Please arrive on time and keep to your 30 minutes."
        />
      )}
    </Section>
  );
}

export default AccessSection;
