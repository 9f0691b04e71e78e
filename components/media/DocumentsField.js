import { useState } from "react";
import { useController } from "react-hook-form";
import { DOCUMENT_KINDS, MOST_DOCUMENTS } from "@gablemark/domain";
import { useDraftStores } from "../../context/DraftStoresContext";
import { useDocumentAttacher } from "../../hooks/useAttacher";
import useDoubleTapGuard from "../../hooks/useDoubleTapGuard";
import { optionsOf } from "../../utils/deals";
import PillGroup from "../common/PillGroup";
import RowGroup from "../common/RowGroup";
import { Column } from "../common/Stack";
import FieldFrame from "../fields/FieldFrame";
import AttachmentStatus from "./AttachmentStatus";
import DocumentRow from "./DocumentRow";
import DocumentSources from "./DocumentSources";

/** A form's `documents`. With a `firstKind`, each is filed under a kind chosen before it is picked. */
function DocumentsField({ draft, mediaKind, firstKind, ...frame }) {
  const { uploads } = useDraftStores();
  const { field, fieldState } = useController({ name: "documents" });
  const [kind, setKind] = useState(firstKind);
  const attacher = useDocumentAttacher(draft, {
    name: "documents",
    kind: mediaKind,
    maxCount: MOST_DOCUMENTS,
  });

  const handleRemove = useDoubleTapGuard((key) => {
    field.onChange(field.value.filter((document) => document.key !== key));
    uploads.remove(draft, key);
  });

  return (
    <FieldFrame error={fieldState.error?.message} {...frame}>
      <Column>
        <RowGroup bare>
          {field.value.map((document) => (
            <DocumentRow
              key={document.key}
              document={document}
              draftId={draft.id}
              onRemove={() => handleRemove(document.key)}
            />
          ))}
        </RowGroup>
        {field.value.length < MOST_DOCUMENTS ? (
          <DocumentSources
            attacher={attacher}
            details={kind && { kind }}
            label={kind && `Attach ${DOCUMENT_KINDS[kind].label.toLowerCase()}`}
          >
            {kind && (
              <PillGroup
                label="Kind of document"
                options={optionsOf(DOCUMENT_KINDS)}
                value={kind}
                onChange={setKind}
              />
            )}
          </DocumentSources>
        ) : (
          <AttachmentStatus attacher={attacher} />
        )}
      </Column>
    </FieldFrame>
  );
}

export default DocumentsField;
