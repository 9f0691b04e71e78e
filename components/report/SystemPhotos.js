import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { MAX_SYSTEM_PHOTOS } from "@gablemark/domain";
import { useWork } from "../../context/WorkContext";
import { usePhotoAttacher } from "../../hooks/useAttacher";
import theme from "../../styles/theme";
import { Column } from "../common/Stack";
import FieldFrame from "../fields/FieldFrame";
import Photo from "../media/Photo";
import PhotoChooser from "../media/PhotoChooser";
import PhotoSources from "../media/PhotoSources";
import PhotoTile, { PhotoGrid } from "../media/PhotoTile";
import ConfirmSheet from "../modals/ConfirmSheet";

/** A system's photos: ticked from the submission, or the reviewer's own. */
function SystemPhotos({ name, submitted, draft }) {
  const { uploads } = useWork();
  const { value: keys, onChange } = useController({ name }).field;
  const attacher = usePhotoAttacher(draft, {
    name,
    most: MAX_SYSTEM_PHOTOS,
    entryFor: (key) => key,
  });
  const [openKey, setOpenKey] = useState(null);
  const added = keys.filter(
    (key) => !submitted.some((photo) => photo.key === key),
  );

  function handleRemove() {
    onChange(keys.filter((key) => key !== openKey));
    uploads.remove(draft, openKey);
    setOpenKey(null);
  }

  return (
    <FieldFrame
      label="Photos"
      optional
      hint={`${keys.length} of up to ${MAX_SYSTEM_PHOTOS}. Choose from the wholesaler’s, or add your own.`}
    >
      <Column>
        <PhotoChooser
          photos={submitted}
          value={keys}
          onChange={(chosen) =>
            chosen.length <= MAX_SYSTEM_PHOTOS && onChange(chosen)
          }
        />
        {added.length > 0 && (
          <PhotoGrid>
            {added.map((key, index) => (
              <PhotoTile
                key={key}
                draftId={draft.id}
                photoKey={key}
                name={`Added photo ${index + 1}`}
                onPress={() => setOpenKey(key)}
              />
            ))}
          </PhotoGrid>
        )}
        <PhotoSources attacher={attacher} />
      </Column>
      {openKey && (
        <ConfirmSheet
          title="Your photo"
          confirmLabel="Remove this photo"
          keepLabel="Keep it"
          kind="dangerOutline"
          onConfirm={handleRemove}
          onClose={() => setOpenKey(null)}
        >
          <Photo photoKey={openKey} full style={styles.preview} />
        </ConfirmSheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: { height: theme.size.gallery, borderRadius: theme.radius.tile },
});

export default SystemPhotos;
