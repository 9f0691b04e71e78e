import { useState } from "react";
import { StyleSheet, View } from "react-native";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import Card from "../common/Card";
import { Column } from "../common/Stack";
import Tappable from "../common/Tappable";
import Photo from "./Photo";
import PhotoViewer, { photoName } from "./PhotoViewer";

const SHOWN = 3;

/** A deal's first three photos. Any of them opens all of them full screen. */
function PhotoMosaic({ photos, tall }) {
  const [openAt, setOpenAt] = useState(null);
  const more = photos.length - SHOWN;
  // A deal is submitted with at least three, so only erasure leaves fewer.
  if (more < 0) {
    return (
      <Card>
        <AppText>The photos were erased with the wholesaler’s account.</AppText>
      </Card>
    );
  }

  const tile = (at, style) => (
    <Tappable
      label={`${photoName(photos[at], at)}, of ${photos.length}`}
      onPress={() => setOpenAt(at)}
      style={style}
    >
      <Photo photoKey={photos[at].key} style={StyleSheet.absoluteFill} />
      {at === SHOWN - 1 && more > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.more]}>
          <AppText variant="title" color="card">{`+${more}`}</AppText>
        </View>
      )}
    </Tappable>
  );

  return (
    <Card flush gap="hair" style={[styles.mosaic, tall && styles.tall]}>
      {tile(0, styles.cover)}
      <Column gap="hair" grow>
        {tile(1, styles.side)}
        {tile(2, styles.side)}
      </Column>
      {openAt !== null && (
        <PhotoViewer
          photos={photos}
          startAt={openAt}
          onClose={() => setOpenAt(null)}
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
