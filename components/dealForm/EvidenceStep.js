import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import {
  isItemFixed,
  MOST_COMPS,
  readDealForm,
  REASONS,
} from "@gablemark/domain";
import { useCheckWorkingCopy } from "../../hooks/useWorkingCopy";
import useDoubleTapGuard from "../../hooks/useDoubleTapGuard";
import Card from "../common/Card";
import IconButton from "../common/IconButton";
import PillButton from "../common/PillButton";
import RowGroup from "../common/RowGroup";
import CompRow from "../deals/CompRow";
import CompSheet from "../deals/CompSheet";
import FieldFrame from "../fields/FieldFrame";
import TextField from "../fields/TextField";
import DocumentsField from "../media/DocumentsField";
import AdviceBeside from "./AdviceBeside";
import { useDealForm } from "./DealFormContext";

function CompsField({ sqft }) {
  const {
    field: { value: comps, onChange },
    fieldState,
  } = useController({ name: "comps" });
  const { focus } = useDealForm();
  const startsWithNewComp = focus.reason === "arv" && comps.length < MOST_COMPS;
  const [editedIndex, setEditedIndex] = useState(
    startsWithNewComp ? comps.length : null,
  );
  const replaceComp = (index, ...replacement) =>
    onChange([
      ...comps.slice(0, index),
      ...replacement,
      ...comps.slice(index + 1),
    ]);
  const handleRemove = useDoubleTapGuard(replaceComp);

  return (
    <FieldFrame
      label="Comparable sales (comps)"
      hint="Three sales within a mile, six months and 20% of the size back up your ARV."
      error={fieldState.error?.message}
    >
      <RowGroup bare>
        {comps.map((comp, index) => (
          <CompRow
            key={index}
            comp={comp}
            sqft={sqft}
            onPress={() => setEditedIndex(index)}
            control={
              <IconButton
                icon="trash-outline"
                label={`Remove ${comp.address}`}
                color="muted"
                onPress={() => handleRemove(index)}
              />
            }
          />
        ))}
      </RowGroup>
      {comps.length < MOST_COMPS && (
        <PillButton
          label="Add a comp"
          icon="add"
          kind="outline"
          onPress={() => setEditedIndex(comps.length)}
        />
      )}
      {editedIndex !== null && (
        <CompSheet
          comp={comps[editedIndex]}
          onSave={(comp) => replaceComp(editedIndex, comp)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </FieldFrame>
  );
}

function EvidenceStep() {
  const { draft, rejected, focus } = useDealForm();
  const values = useFormContext().getValues();
  const checkedItems = useCheckWorkingCopy(rejected)(values)?.checked ?? [];
  const openReasons = checkedItems
    .filter((item) => !isItemFixed(item))
    .map((item) => item.reason);
  const [askedKind = "contract"] = [focus.reason, ...openReasons].flatMap(
    (each) => REASONS[each]?.documentKind ?? [],
  );

  return (
    <>
      <Card>
        <DocumentsField
          draft={draft}
          mediaKind="paper"
          firstKind={askedKind}
          label="Documents"
          hint="Up to five: PDF, JPEG or PNG, 15 MB each."
        />
        <AdviceBeside fields={["documents"]} />
      </Card>
      <Card>
        <CompsField sqft={readDealForm(values).sqft} />
        <AdviceBeside fields={["comps"]} />
      </Card>
      <Card>
        <TextField
          name="accessNote"
          label="Access note"
          multiline
          tall
          hint="How to get in. If it’s occupied: agreed showing times, and the lease’s end or move-out date."
        />
        <AdviceBeside fields={["accessNote"]} />
      </Card>
    </>
  );
}

export default EvidenceStep;
