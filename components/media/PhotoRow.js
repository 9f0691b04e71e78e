import { useState } from "react";
import { Row } from "../common/Stack";
import Tappable from "../common/Tappable";
import Photo from "./Photo";
import PhotoViewer, { photoName } from "./PhotoViewer";

export const unlabeled = (photoKeys) =>
  photoKeys.map((key) => ({ key, shot: null }));

/** Thumbnails that open full screen. */
function PhotoRow({ photos }) {
  const [openAt, setOpenAt] = useState(null);
  if (photos.length === 0) return null;
  return (
    <Row wrap>
      {photos.map((photo, at) => (
        <Tappable
          key={photo.key}
          label={photoName(photo, at)}
          onPress={() => setOpenAt(at)}
        >
          <Photo photoKey={photo.key} />
        </Tappable>
      ))}
      {openAt !== null && (
        <PhotoViewer
          photos={photos}
          startAt={openAt}
          onClose={() => setOpenAt(null)}
        />
      )}
    </Row>
  );
}

export default PhotoRow;
