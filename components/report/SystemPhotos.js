import { useController } from "react-hook-form";
import { MOST_SYSTEM_PHOTOS } from "@gablemark/domain";
import { useWork } from "../../context/WorkContext";
import { usePhotoAttacher } from "../../hooks/useAttacher";
import { Column } from "../common/Stack";
import FieldFrame from "../fields/FieldFrame";
import PhotoChooser from "../media/PhotoChooser";
import PhotoSources from "../media/PhotoSources";
import PhotoTile, { PhotoGrid } from "../media/PhotoTile";

/** A system's photos: ticked from the submission, or the reviewer's own. */
function SystemPhotos({ name, submitted, draft }) {
  const { uploads } = useWork();
  const { value: keys, onChange } = useController({ name }).field;
  const attacher = usePhotoAttacher(draft, {
    name,
    most: MOST_SYSTEM_PHOTOS,
    entryFor: (key) => key,
  });
  const added = keys.filter(
    (key) => !submitted.some((photo) => photo.key === key),
  );

  function handleRemove(removed) {
    onChange(keys.filter((key) => key !== removed));
    uploads.remove(draft, removed);
  }

  return (
    <FieldFrame
      label="Photos"
      optional
      hint={`${keys.length} of up to ${MOST_SYSTEM_PHOTOS}. Choose from the wholesaler’s, or add your own.`}
    >
      <Column>
        <PhotoChooser
          photos={submitted}
          value={keys}
          onChange={(chosen) =>
            chosen.length <= MOST_SYSTEM_PHOTOS && onChange(chosen)
          }
        />
        {added.length > 0 && (
          <PhotoGrid>
            {added.map((key, at) => (
              <PhotoTile
                key={key}
                draftId={draft.id}
                photoKey={key}
                name={`Remove added photo ${at + 1}`}
                caption="Tap to remove"
                onPress={() => handleRemove(key)}
              />
            ))}
          </PhotoGrid>
        )}
        <PhotoSources attacher={attacher} />
      </Column>
    </FieldFrame>
  );
}

export default SystemPhotos;
