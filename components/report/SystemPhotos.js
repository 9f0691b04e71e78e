import { useController } from "react-hook-form";
import { MAX_SYSTEM_PHOTOS } from "@gablemark/domain";
import { usePhotoAttacher } from "../../hooks/useAttacher";
import { Column } from "../common/Stack";
import FieldFrame from "../fields/FieldFrame";
import AddedPhotos from "../media/AddedPhotos";
import PhotoChooser from "../media/PhotoChooser";
import PhotoSources from "../media/PhotoSources";

/** A system's photos: ticked from the submission, or the reviewer's own. */
function SystemPhotos({ name, submitted, draft }) {
  const { value: keys, onChange } = useController({ name }).field;
  const attacher = usePhotoAttacher(draft, {
    name,
    maxCount: MAX_SYSTEM_PHOTOS,
    buildEntry: (key) => key,
  });
  const added = keys.filter(
    (key) => !submitted.some((photo) => photo.key === key),
  );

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
        <AddedPhotos
          draft={draft}
          photoKeys={added}
          onRemove={(removedKey) =>
            onChange(keys.filter((key) => key !== removedKey))
          }
        />
        <PhotoSources attacher={attacher} />
      </Column>
    </FieldFrame>
  );
}

export default SystemPhotos;
