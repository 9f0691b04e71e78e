import { useState } from "react";
import Notice from "../common/Notice";
import { Row } from "../common/Stack";
import TextButton from "../common/TextButton";
import PinSheet from "../map/PinSheet";

/** For a deal whose pin is at its ZIP's center: lets the reviewer place one for the valuation alone. */
function ValuationPinNotice({ content: { lat, lng }, pin, onChange }) {
  const [sheetStart, setSheetStart] = useState(null);
  const openSheet = () => setSheetStart(pin ?? { lat, lng });

  function handlePlace(position) {
    setSheetStart(null);
    onChange({ lat: position.lat, lng: position.lng });
  }

  return (
    <>
      {pin ? (
        <Notice
          icon="location-outline"
          text="Distances are from a reviewer’s pin. The deal’s own pin is unchanged."
        >
          <Row gap="lg" wrap>
            <TextButton label="Move the pin" onPress={openSheet} />
            <TextButton label="Remove it" onPress={() => onChange(null)} />
          </Row>
        </Notice>
      ) : (
        <Notice
          tone="caution"
          text="The pin marks the center of the ZIP code, not the property. That widens the range."
        >
          <TextButton
            label="Place the pin"
            color="caution"
            onPress={openSheet}
          />
        </Notice>
      )}
      {sheetStart && (
        <PinSheet
          start={sheetStart}
          onPlace={handlePlace}
          onClose={() => setSheetStart(null)}
        />
      )}
    </>
  );
}

export default ValuationPinNotice;
