import { StyleSheet } from "react-native";
import { SHOTS } from "@gablemark/domain";
import theme from "../../styles/theme";
import { optionsOf } from "../../utils/deals";
import ListRow from "../common/ListRow";
import PillGroup from "../common/PillGroup";
import RowGroup from "../common/RowGroup";
import FieldFrame from "../fields/FieldFrame";
import Photo from "../media/Photo";
import Sheet from "../modals/Sheet";

function PhotoOptionsSheet({ photos, photoKey, onChange, onRemove, onClose }) {
  const at = photos.findIndex(({ key }) => key === photoKey);
  const photo = photos[at];

  function moveTo(position) {
    const others = photos.filter((other) => other !== photo);
    onChange([...others.slice(0, position), photo, ...others.slice(position)]);
  }

  function handleLabel(shot) {
    onChange(
      photos.map((each) =>
        each === photo
          ? { ...photo, shot: shot === photo.shot ? null : shot }
          : each,
      ),
    );
    onClose();
  }

  function handleCover() {
    moveTo(0);
    onClose();
  }

  return (
    <Sheet title={`Photo ${at + 1} of ${photos.length}`} onClose={onClose}>
      <Photo photoKey={photoKey} style={styles.preview} />
      <FieldFrame label="What does it show?">
        <PillGroup
          label="What does it show?"
          options={optionsOf(SHOTS)}
          value={photo.shot}
          onChange={handleLabel}
        />
      </FieldFrame>
      <RowGroup bare>
        {at > 0 && (
          <ListRow
            icon="star-outline"
            title="Make it the cover"
            trailing={null}
            onPress={handleCover}
          />
        )}
        {at > 0 && (
          <ListRow
            icon="arrow-back"
            title="Move earlier"
            trailing={null}
            onPress={() => moveTo(at - 1)}
          />
        )}
        {at < photos.length - 1 && (
          <ListRow
            icon="arrow-forward"
            title="Move later"
            trailing={null}
            onPress={() => moveTo(at + 1)}
          />
        )}
        <ListRow
          icon="trash-outline"
          iconColor="danger"
          title="Remove photo"
          titleColor="danger"
          trailing={null}
          onPress={() => onRemove(photoKey)}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: theme.size.cover, borderRadius: theme.radius.tile },
});

export default PhotoOptionsSheet;
