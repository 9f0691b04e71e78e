import { StyleSheet, View } from "react-native";
import theme from "../../styles/theme";
import Icon from "../common/Icon";
import { toggled } from "../common/PillGroup";
import { Row } from "../common/Stack";
import Tappable from "../common/Tappable";
import Photo from "./Photo";
import { photoName } from "./PhotoViewer";

/** Ticks some of a deal's photos. `value` is their keys. */
function PhotoChooser({ photos, value, onChange }) {
  return (
    <Row wrap>
      {photos.map((photo, at) => (
        <Tappable
          key={photo.key}
          role="checkbox"
          label={photoName(photo, at)}
          aria-checked={value.includes(photo.key)}
          onPress={() => onChange(toggled(value, photo.key))}
        >
          <Photo photoKey={photo.key} />
          {value.includes(photo.key) && (
            <View style={[StyleSheet.absoluteFill, styles.ticked]}>
              <Icon name="checkmark-circle" color="card" size="iconLarge" />
            </View>
          )}
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  ticked: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.field,
    backgroundColor: theme.color.scrim,
  },
});

export default PhotoChooser;
