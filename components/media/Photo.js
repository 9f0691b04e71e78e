import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import usePhotoSource from "../../hooks/usePhotoSource";
import theme from "../../styles/theme";
import Icon from "../common/Icon";

function StoredImage({ photoKey, full, fit, label }) {
  const sourceProps = usePhotoSource(photoKey, { thumbnail: !full });
  return sourceProps.source?.uri ? (
    <Image
      {...sourceProps}
      recyclingKey={photoKey}
      accessibilityLabel={label}
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

/** A stored photo: its thumbnail unless `full`. A house outline stands in until it loads, or without a key. */
function Photo({
  photoKey,
  full = false,
  fit = "cover",
  label = "",
  style = styles.thumb,
}) {
  return (
    <View style={[styles.frame, fit === "cover" && styles.backing, style]}>
      {fit === "cover" && <Icon name="home-outline" />}
      {Boolean(photoKey) && (
        <StoredImage photoKey={photoKey} full={full} fit={fit} label={label} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "none",
  },
  backing: { backgroundColor: theme.color.actionWash },
  thumb: {
    width: theme.size.thumb,
    height: theme.size.thumb,
    borderRadius: theme.radius.field,
  },
});

export default Photo;
