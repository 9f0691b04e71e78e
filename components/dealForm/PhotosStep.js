import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import {
  LEAST_PHOTOS,
  listRaisedItems,
  findMissingShots,
  MOST_PHOTOS,
  SHOTS,
  findPendingShots,
} from "@gablemark/domain";
import { useDraftStores } from "../../context/DraftStoresContext";
import { usePhotoAttacher } from "../../hooks/useAttacher";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Notice from "../common/Notice";
import Section from "../common/Section";
import PhotoSources from "../media/PhotoSources";
import PhotoTile, { PhotoGrid } from "../media/PhotoTile";
import { photoName } from "../media/PhotoViewer";
import UploadSummary from "../media/UploadSummary";
import AdviceBeside from "./AdviceBeside";
import { useDealForm } from "./DealFormContext";
import ExpectedShots from "./ExpectedShots";
import PhotoOptionsSheet from "./PhotoOptionsSheet";

function PhotosStep() {
  const { uploads } = useDraftStores();
  const { draft, rejected } = useDealForm();
  const {
    field: { value: photos, onChange },
    fieldState,
  } = useController({ name: "photos" });
  const propertyType = useWatch({ name: "propertyType" });
  const attacher = usePhotoAttacher(draft, {
    name: "photos",
    maxCount: MOST_PHOTOS,
    buildEntry: (key, shot = null) => ({ key, shot }),
  });

  const advised = listRaisedItems(rejected?.events ?? []).find(
    ({ reason }) => reason === "photos",
  );
  const expectedShots = advised
    ? findPendingShots({
        item: advised,
        before: advised.before,
        after: { photos },
      })
    : findMissingShots({ propertyType, photos });
  const [openedKey, setOpenedKey] = useState(null);

  function handleRemove(key) {
    onChange(photos.filter((photo) => photo.key !== key));
    uploads.remove(draft, key);
  }

  return (
    <>
      <AdviceBeside fields={["photos"]} />
      <Card>
        <AppText>{`Add ${LEAST_PHOTOS} to ${MOST_PHOTOS} photos. Show the damage too: buyers trust what they can see.`}</AppText>
        <Notice tone="danger" text={fieldState.error?.message} />
        <PhotoSources attacher={attacher} />
      </Card>
      <UploadSummary draftId={draft.id} />
      <ExpectedShots
        title={advised ? "The reviewer asked for" : "Shots reviewers look for"}
        shots={expectedShots}
        attacher={attacher}
      />
      {photos.length > 0 && (
        <Section
          title={`${photos.length} of ${MOST_PHOTOS} photos`}
          action={
            <AppText variant="caption">Tap one to label or move it</AppText>
          }
        >
          <PhotoGrid>
            {photos.map((photo, index) => (
              <PhotoTile
                key={photo.key}
                draftId={draft.id}
                photoKey={photo.key}
                name={photoName(photo, index)}
                caption={SHOTS[photo.shot]?.label ?? "Add label"}
                captionColor={photo.shot ? "ink" : "action"}
                badge={
                  advised?.photoKeys.includes(photo.key)
                    ? "Retake"
                    : index === 0 && "Cover"
                }
                onPress={() => setOpenedKey(photo.key)}
              />
            ))}
          </PhotoGrid>
        </Section>
      )}

      {photos.some(({ key }) => key === openedKey) && (
        <PhotoOptionsSheet
          photos={photos}
          photoKey={openedKey}
          onChange={onChange}
          onRemove={handleRemove}
          onClose={() => setOpenedKey(null)}
        />
      )}
    </>
  );
}

export default PhotosStep;
