import { useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SHOTS } from "@gablemark/domain";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import { Row } from "../common/Stack";
import AppModal from "../modals/AppModal";
import ZoomablePhoto, { CLOSE_UP } from "./ZoomablePhoto";

export const photoName = ({ shot }, at) =>
  shot ? `Photo ${at + 1}, ${SHOTS[shot].label}` : `Photo ${at + 1}`;

function PhotoViewer({ photos, startAt, onClose }) {
  const { top, bottom } = useSafeAreaInsets();
  const [{ at, zoom }, setView] = useState({ at: startAt, zoom: 1 });
  const photo = photos[at] ?? photos[0];
  const handleTurn = (by) =>
    photos[at + by] && setView({ at: at + by, zoom: 1 });
  const handleZoom = (to) => setView({ at, zoom: to });

  return (
    <AppModal label="Photos" onClose={onClose}>
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}
      >
        <Row spread style={styles.bar}>
          <IconButton
            icon="close"
            label="Close"
            color="card"
            onPress={onClose}
          />
          <AppText variant="title" color="card">
            {SHOTS[photo.shot]?.label}
          </AppText>
          <IconButton
            icon={zoom > 1 ? "contract-outline" : "expand-outline"}
            label={zoom > 1 ? "Zoom out" : "Zoom in"}
            color="card"
            onPress={() => handleZoom(zoom > 1 ? 1 : CLOSE_UP)}
          />
        </Row>
        <ZoomablePhoto
          key={photo.key}
          photoKey={photo.key}
          label={photoName(photo, at)}
          zoom={zoom}
          onZoom={handleZoom}
          onTurn={handleTurn}
        />
        <Row spread style={styles.bar}>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            color="card"
            disabled={at === 0}
            onPress={() => handleTurn(-1)}
          />
          <AppText
            aria-live="polite"
            color="onInk"
          >{`${at + 1} of ${photos.length}`}</AppText>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            color="card"
            disabled={at === photos.length - 1}
            onPress={() => handleTurn(1)}
          />
        </Row>
      </GestureHandlerRootView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: theme.color.ink },
  bar: { padding: theme.space.sm },
});

export default PhotoViewer;
