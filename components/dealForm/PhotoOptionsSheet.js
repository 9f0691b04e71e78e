import { StyleSheet } from "react-native";
import { SHOTS } from "@gablemark/domain";
import theme from "../../styles/theme";
import { optionsOf } from "../../utils/deals";
import PillGroup from "../common/PillGroup";
import { Row } from "../common/Stack";
import TextButton from "../common/TextButton";
import FieldFrame from "../fields/FieldFrame";
import Photo from "../media/Photo";
import Sheet from "../modals/Sheet";

function PhotoOptionsSheet({ photos, photoKey, onChange, onRemove, onClose }) {
  const index = photos.findIndex(({ key }) => key === photoKey);
  const photo = photos[index];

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
    <Sheet
      title={`Photo ${index + 1} of ${photos.length}`}
      footer={
        <Row spread wrap gap="lg">
          <TextButton
            icon={index === 0 ? "star" : "star-outline"}
            label={index === 0 ? "This is the cover" : "Make it the cover"}
            disabled={index === 0}
            onPress={handleCover}
          />
          <TextButton
            icon="trash-outline"
            label="Remove photo"
            color="danger"
            onPress={() => onRemove(photoKey)}
          />
        </Row>
      }
      onClose={onClose}
    >
      <Photo photoKey={photoKey} style={styles.preview} />
      <Row spread wrap gap="lg">
        <TextButton
          icon="arrow-back"
          label="Move earlier"
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <TextButton
          icon="arrow-forward"
          label="Move later"
          disabled={index === photos.length - 1}
          onPress={() => moveTo(index + 1)}
        />
      </Row>
      <FieldFrame label="What does it show?">
        <PillGroup
          label="What does it show?"
          options={optionsOf(SHOTS)}
          value={photo.shot}
          onChange={handleLabel}
        />
      </FieldFrame>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: theme.size.cover, borderRadius: theme.radius.tile },
});

export default PhotoOptionsSheet;
