import { StyleSheet, View } from "react-native";
import useUploadDisplay from "../../hooks/useUploadDisplay";
import theme from "../../styles/theme";
import { joinWithDots } from "../../utils/deals";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import FillMeter from "../common/FillMeter";
import Tappable from "../common/Tappable";
import Photo from "./Photo";

export const PhotoGrid = ({ children }) => (
  <View style={styles.grid}>{children}</View>
);

/** A photo in a form, with the state of its upload. */
function PhotoTile({
  draftId,
  photoKey,
  name,
  caption,
  captionColor,
  badge,
  onPress,
}) {
  const upload = useUploadDisplay(draftId, photoKey);
  return (
    <View style={styles.cell}>
      <Tappable
        label={joinWithDots(name, upload?.text)}
        onPress={upload?.retry ?? onPress}
        onLongPress={onPress}
        style={styles.tile}
      >
        <Photo
          photoKey={upload?.elsewhere ? null : photoKey}
          style={StyleSheet.absoluteFill}
        />
        {badge && !upload?.text && (
          <View style={styles.badge}>
            <Chip label={badge} tone="ink" />
          </View>
        )}
        {upload && (
          <View style={[styles.status, upload.retry && styles.failed]}>
            {upload.text ? (
              <AppText variant="tag" color="card" align="center">
                {upload.text}
              </AppText>
            ) : (
              <FillMeter label={`Uploading ${name}`} share={upload.progress} />
            )}
          </View>
        )}
      </Tappable>
      {upload?.retry ? (
        <Tappable label={`Options for ${name}`} onPress={onPress}>
          <AppText variant="tag" color="action" align="center">
            Options
          </AppText>
        </Tappable>
      ) : (
        Boolean(caption) && (
          <AppText
            aria-hidden
            variant="caption"
            color={captionColor}
            align="center"
            numberOfLines={1}
          >
            {caption}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -theme.space.xs },
  cell: { width: "33.33%", gap: theme.space.hair, padding: theme.space.xs },
  tile: {
    aspectRatio: 1,
    justifyContent: "flex-end",
    borderRadius: theme.radius.tile,
    overflow: "hidden",
  },
  status: {
    paddingHorizontal: theme.space.sm,
    paddingVertical: theme.space.xs,
    backgroundColor: theme.color.veil,
  },
  failed: { backgroundColor: theme.color.danger },
  badge: { position: "absolute", top: theme.space.xs, left: theme.space.xs },
});

export default PhotoTile;
