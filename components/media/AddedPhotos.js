import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDraftStores } from "../../context/DraftStoresContext";
import theme from "../../styles/theme";
import ConfirmSheet from "../modals/ConfirmSheet";
import Photo from "./Photo";
import PhotoTile, { PhotoGrid } from "./PhotoTile";

/** The photos that the user added to a draft. A tap shows one and offers to remove it. */
function AddedPhotos({ draft, photoKeys, onRemove }) {
  const { uploads } = useDraftStores();
  const [openKey, setOpenKey] = useState(null);

  function handleRemove() {
    onRemove(openKey);
    uploads.remove(draft, openKey);
    setOpenKey(null);
  }

  if (photoKeys.length === 0) return null;
  return (
    <>
      <PhotoGrid>
        {photoKeys.map((key, index) => (
          <PhotoTile
            key={key}
            draftId={draft.id}
            photoKey={key}
            name={`Added photo ${index + 1}`}
            onPress={() => setOpenKey(key)}
          />
        ))}
      </PhotoGrid>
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
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: theme.size.gallery, borderRadius: theme.radius.tile },
});

export default AddedPhotos;
