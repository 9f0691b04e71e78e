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
import { useWork } from "../../context/WorkContext";
import { usePhotoAttacher } from "../../hooks/useAttacher";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Notice from "../common/Notice";
import OptionPill from "../common/OptionPill";
import Section from "../common/Section";
import { Row } from "../common/Stack";
import PhotoSources from "../media/PhotoSources";
import PhotoTile, { PhotoGrid } from "../media/PhotoTile";
import { photoName } from "../media/PhotoViewer";
import UploadSummary from "../media/UploadSummary";
import Sheet from "../modals/Sheet";
import AdviceBeside from "./AdviceBeside";
import { useDealForm } from "./DealFormContext";
import PhotoOptionsSheet from "./PhotoOptionsSheet";

function PhotosStep() {
  const { uploads } = useWork();
  const { draft, rejected, focus } = useDealForm();
  const {
    field: { value: photos, onChange },
    fieldState,
  } = useController({ name: "photos" });
  const propertyType = useWatch({ name: "propertyType" });
  const attacher = usePhotoAttacher(draft, {
    name: "photos",
    most: MOST_PHOTOS,
    entryFor: (key, shot = null) => ({ key, shot }),
  });

  const advised = listRaisedItems(rejected?.events ?? []).find(
    ({ reason }) => reason === "photos",
  );
  const wanted = advised
    ? findPendingShots({
        item: advised,
        before: advised.before,
        after: { photos },
      })
    : findMissingShots({ propertyType, photos });
  const [shooting, setShooting] = useState(
    focus.reason === "photos" ? wanted[0] : null,
  );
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
      {wanted.length > 0 && (
        <Section
          title={
            advised ? "The reviewer asked for" : "Shots reviewers look for"
          }
        >
          <Row wrap>
            {wanted.map((shot) => (
              <OptionPill
                key={shot}
                role="button"
                label={SHOTS[shot].label}
                spokenLabel={`Add a photo: ${SHOTS[shot].label}`}
                trailingIcon="add"
                onPress={() => setShooting(shot)}
              />
            ))}
          </Row>
        </Section>
      )}
      {photos.length > 0 && (
        <Section
          title={`${photos.length} of ${MOST_PHOTOS} photos`}
          action={
            <AppText variant="caption">Tap one to label or move it</AppText>
          }
        >
          <PhotoGrid>
            {photos.map((photo, at) => (
              <PhotoTile
                key={photo.key}
                draftId={draft.id}
                photoKey={photo.key}
                name={photoName(photo, at)}
                caption={SHOTS[photo.shot]?.label ?? "Add label"}
                captionColor={photo.shot ? "ink" : "action"}
                badge={
                  advised?.photoKeys.includes(photo.key)
                    ? "Retake"
                    : at === 0 && "Cover"
                }
                onPress={() => setOpenedKey(photo.key)}
              />
            ))}
          </PhotoGrid>
        </Section>
      )}

      {shooting && (
        <Sheet
          title={`Add a photo: ${SHOTS[shooting].label}`}
          onClose={() => setShooting(null)}
        >
          <AppText>{`Show ${SHOTS[shooting].ask}.`}</AppText>
          <PhotoSources
            attacher={attacher}
            details={shooting}
            onDone={(added) => added && setShooting(null)}
          />
        </Sheet>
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
