import { SHOTS } from "@gablemark/domain";
import { useAdapters } from "../../context/AdaptersContext";
import IconButton from "../common/IconButton";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";

/**
 * One row for each shot that is missing. Its buttons open a picker directly, with no sheet
 * between: iOS can freeze if a modal unmounts while the picker is closing.
 */
function ExpectedShots({ title, shots, attacher }) {
  const { mediaStore } = useAdapters();
  if (shots.length === 0 || !mediaStore) return null;
  const isBusy = attacher.isPicking || attacher.preparingCount > 0;

  const renderButtons = (shot) => (
    <>
      <IconButton
        icon="images-outline"
        label={`Choose a photo: ${SHOTS[shot].label}`}
        color="action"
        disabled={isBusy}
        onPress={() => attacher.addFrom("library", shot)}
      />
      <IconButton
        icon="camera-outline"
        label={`Take a photo: ${SHOTS[shot].label}`}
        color="action"
        disabled={isBusy}
        onPress={() => attacher.addFrom("camera", shot)}
      />
    </>
  );

  return (
    <Section title={title}>
      <RowGroup>
        {shots.map((shot) => (
          <ListRow
            key={shot}
            title={SHOTS[shot].label}
            subtitle={`Show ${SHOTS[shot].ask}.`}
            control={renderButtons(shot)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export default ExpectedShots;
