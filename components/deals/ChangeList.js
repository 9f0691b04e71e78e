import {
  DOCUMENT_KINDS,
  formatCount,
  formatDollars,
  SHOTS,
} from "@gablemark/domain";
import { describeComp, joinWithDots } from "../../utils/deals";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import PhotoRow from "../media/PhotoRow";

const STRUCK = { textDecorationLine: "line-through" };

const NO_CHANGES = "Nothing in the deal has changed.";

const ADDED_CHIP = <Chip label="Added" tone="good" />;
const REMOVED_CHIP = <Chip label="Removed" />;

/** The names of what `changes` touches, on one line. */
export function summarizeChanges(changes) {
  const hasAny = (...lists) => lists.some((list) => list.length > 0);
  const { photosAdded, photosRemoved, photosRelabeled } = changes;
  const hasPhotoChanges =
    changes.photosReordered ||
    hasAny(photosAdded, photosRemoved, photosRelabeled);
  if (!changes.any) return NO_CHANGES;
  return joinWithDots(
    ...changes.fields.map(({ label }) => label),
    hasPhotoChanges && "Photos",
    hasAny(changes.documentsAdded, changes.documentsRemoved) && "Documents",
    hasAny(changes.compsAdded, changes.compsRemoved) && "Comps",
  );
}

const renderFieldRow = ({ label, from, to }) => (
  <ListRow key={label} title={label}>
    <AppText accessibilityLabel={`Was ${from}, now ${to}`}>
      <AppText color="muted" style={STRUCK}>
        {from}
      </AppText>
      {"  →  "}
      <AppText variant="label" color="action">
        {to}
      </AppText>
    </AppText>
  </ListRow>
);

const renderPhotoRow = (photos, verb) =>
  photos.length > 0 && (
    <ListRow
      title={`${formatCount(photos.length, "photo")} ${verb}`}
      subtitle={joinWithDots(
        ...photos.map(({ shot }) => SHOTS[shot]?.label ?? "No label"),
      )}
    >
      <PhotoRow photos={photos} />
    </ListRow>
  );

const renderDocumentRows = (documents, chip) =>
  documents.map(({ key, name, kind }) => (
    <ListRow
      key={key}
      title={name}
      subtitle={DOCUMENT_KINDS[kind].label}
      trailing={chip}
    />
  ));

const renderCompRows = (comps, chip) =>
  comps.map((comp, index) => (
    <ListRow
      key={index}
      title={`Comp at ${comp.address}`}
      subtitle={joinWithDots(formatDollars(comp.price), describeComp(comp))}
      trailing={chip}
    />
  ));

/** `changes` is a result of diffContent. */
function ChangeList({ changes }) {
  return (
    <RowGroup>
      {changes.fields.map(renderFieldRow)}
      {renderPhotoRow(changes.photosAdded, "added")}
      {renderPhotoRow(changes.photosRemoved, "removed")}
      {renderPhotoRow(changes.photosRelabeled, "relabeled")}
      {changes.photosReordered && <ListRow title="Photos reordered" />}
      {renderDocumentRows(changes.documentsAdded, ADDED_CHIP)}
      {renderDocumentRows(changes.documentsRemoved, REMOVED_CHIP)}
      {renderCompRows(changes.compsAdded, ADDED_CHIP)}
      {renderCompRows(changes.compsRemoved, REMOVED_CHIP)}
      {!changes.any && <ListRow title={NO_CHANGES} titleColor="body" />}
    </RowGroup>
  );
}

export default ChangeList;
