import { formatCount, formatList } from "@gablemark/domain";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import PhotoRow from "../media/PhotoRow";

const STRUCK = { textDecorationLine: "line-through" };

const names = (documents) => formatList(documents.map(({ name }) => name));

function ChangeList({ changes }) {
  const {
    fields,
    photosAdded,
    photosRemoved,
    documentsAdded,
    documentsRemoved,
  } = changes;
  const photoRow = (photos, what) =>
    photos.length > 0 && (
      <ListRow title={`${formatCount(photos.length, "photo")} ${what}`}>
        <PhotoRow photos={photos} />
      </ListRow>
    );

  return (
    <RowGroup>
      {fields.map(({ label, from, to }) => (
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
      ))}
      {photoRow(photosAdded, "added")}
      {photoRow(photosRemoved, "removed")}
      {changes.photosRearranged && (
        <ListRow title="Photos reordered or relabeled" />
      )}
      {documentsAdded.length > 0 && (
        <ListRow title="Attached" subtitle={names(documentsAdded)} />
      )}
      {documentsRemoved.length > 0 && (
        <ListRow title="Removed" subtitle={names(documentsRemoved)} />
      )}
      {!changes.any && (
        <ListRow title="Nothing in the deal has changed." titleColor="body" />
      )}
    </RowGroup>
  );
}

export default ChangeList;
