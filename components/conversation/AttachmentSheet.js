import { useController } from "react-hook-form";
import {
  MAX_MESSAGE_DOCUMENTS,
  MAX_MESSAGE_PHOTOS,
  MESSAGE_DOCUMENT_KINDS,
} from "@gablemark/domain";
import { useSession } from "../../context/SessionContext";
import { usePhotoAttacher } from "../../hooks/useAttacher";
import PillButton from "../common/PillButton";
import { Column } from "../common/Stack";
import FieldFrame from "../fields/FieldFrame";
import AddedPhotos from "../media/AddedPhotos";
import DocumentsField from "../media/DocumentsField";
import PhotoSources from "../media/PhotoSources";
import Sheet from "../modals/Sheet";

/** Edits the photos and documents of the message form around it. */
function AttachmentSheet({ draft, onClose }) {
  const { role } = useSession().profile;
  const { value: keys, onChange } = useController({ name: "photoKeys" }).field;
  const attacher = usePhotoAttacher(draft, {
    name: "photoKeys",
    maxCount: MAX_MESSAGE_PHOTOS,
    buildEntry: (key) => key,
  });

  return (
    <Sheet
      title="Attach to your message"
      footer={<PillButton label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <FieldFrame label="Photos" hint={`Up to ${MAX_MESSAGE_PHOTOS}.`}>
        <Column>
          <AddedPhotos
            draft={draft}
            photoKeys={keys}
            onRemove={(removedKey) =>
              onChange(keys.filter((key) => key !== removedKey))
            }
          />
          <PhotoSources attacher={attacher} />
        </Column>
      </FieldFrame>
      <DocumentsField
        draft={draft}
        mediaKind={MESSAGE_DOCUMENT_KINDS[role]}
        label="Documents"
        hint={`Up to ${MAX_MESSAGE_DOCUMENTS}, 15 MB each.`}
      />
    </Sheet>
  );
}

export default AttachmentSheet;
