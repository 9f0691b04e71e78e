import { useState } from "react";
import { StyleSheet } from "react-native";
import { useAdapters } from "../../context/AdaptersContext";
import { useLocateDevice } from "../../hooks/usePosition";
import theme from "../../styles/theme";
import { WHOLE_COUNTRY } from "../../utils/deals";
import Card from "../common/Card";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import TextButton from "../common/TextButton";
import Sheet from "../modals/Sheet";

/** `start` is the pin's current { lat, lng } or null. */
function PinSheet({ start, onPlace, onClose }) {
  const { MapView } = useAdapters();
  const [movedPin, setMovedPin] = useState(null);
  const pin = movedPin ?? start;
  const [region, setRegion] = useState(
    start ? { ...start, radiusMiles: 2 } : WHOLE_COUNTRY,
  );
  const [hasLocationFailed, setHasLocationFailed] = useState(false);

  const locate = useLocateDevice();

  async function handleLocate() {
    const { status, data: position } = await locate.run();
    if (status === "alreadyRunning") return;
    setHasLocationFailed(!position);
    if (!position) return;
    setMovedPin(position);
    setRegion({
      ...position,
      radiusMiles: 0.5,
      moveId: (region.moveId ?? 0) + 1,
    });
  }

  return (
    <Sheet
      title="Tap the map where it is"
      hasUnsavedChanges={movedPin !== null}
      footer={
        <PillButton
          label="Put the pin here"
          disabled={movedPin === null}
          onPress={() => onPlace(pin)}
        />
      }
      onClose={onClose}
    >
      <Card flush>
        <MapView
          accessibilityLabel="Map for placing the pin"
          region={region}
          pins={
            pin
              ? [{ id: "property", ...pin, accessibilityLabel: "The property" }]
              : []
          }
          onPress={setMovedPin}
          style={styles.map}
        />
      </Card>
      <TextButton
        centered
        icon="locate"
        label={locate.busy ? "Finding you…" : "I’m at the property"}
        onPress={handleLocate}
      />
      {hasLocationFailed && (
        <Notice
          tone="caution"
          text="We couldn’t get your exact position. Tap the map instead, or allow precise location in Settings."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ map: { height: theme.size.map } });

export default PinSheet;
