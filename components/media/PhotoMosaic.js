import { useState } from "react";
import { StyleSheet, View } from "react-native";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import Card from "../common/Card";
import { Column } from "../common/Stack";
import Tappable from "../common/Tappable";
import Photo from "./Photo";
import PhotoViewer, { photoName } from "./PhotoViewer";

const VISIBLE_COUNT = 3;

/** A deal's first three photos. Any of them opens all of them full screen. */
function PhotoMosaic({ photos, tall }) {
  const [openIndex, setOpenIndex] = useState(null);
  const hiddenCount = photos.length - VISIBLE_COUNT;
  // A deal is submitted with at least three, so only erasure leaves fewer.
  if (hiddenCount < 0) {
    return (
      <Card>
        <AppText>The photos were erased with the wholesaler’s account.</AppText>
      </Card>
    );
  }

  const renderTile = (index, style) => (
    <Tappable
      label={`${photoName(photos[index], index)}, of ${photos.length}`}
      onPress={() => setOpenIndex(index)}
      style={style}
    >
      <Photo photoKey={photos[index].key} style={StyleSheet.absoluteFill} />
      {index === VISIBLE_COUNT - 1 && hiddenCount > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.more]}>
          <AppText variant="title" color="card">{`+${hiddenCount}`}</AppText>
        </View>
      )}
    </Tappable>
  );

  return (
    <Card flush gap="hair" style={[styles.mosaic, tall && styles.tall]}>
      {renderTile(0, styles.cover)}
      <Column gap="hair" grow>
        {renderTile(1, styles.side)}
        {renderTile(2, styles.side)}
      </Column>
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          startAt={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: "row", width: "100%", aspectRatio: 2.5 },
  tall: { aspectRatio: 1.85 },
  cover: { flex: 2.1 },
  side: { flex: 1 },
  more: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.color.scrim,
  },
});

export default PhotoMosaic;
