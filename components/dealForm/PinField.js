import { useState } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { milesBetween } from "@gablemark/domain";
import { useAdapters } from "../../context/AdaptersContext";
import { useLocateDevice } from "../../hooks/usePosition";
import theme from "../../styles/theme";
import { displayMiles, WHOLE_COUNTRY } from "../../utils/deals";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import { Column } from "../common/Stack";
import TextButton from "../common/TextButton";
import { pinAccuracy } from "../deals/PropertySections";
import PinnedMap from "../map/PinnedMap";
import Sheet from "../modals/Sheet";
import { useZipPlace } from "./ZipFollower";

const FAR_FROM_ZIP_MILES = 25;

const describeMissingPin = (zipPlace) =>
  zipPlace === null
    ? "We don’t know that ZIP code. Check it, or place the pin yourself."
    : "The pin appears once we’ve looked up the ZIP code.";

function PinSheet({ start, onPlace, onClose }) {
  const { MapView } = useAdapters();
  const [pin, setPin] = useState(start);
  const [region, setRegion] = useState(
    start ? { ...start, radiusMiles: 2 } : WHOLE_COUNTRY,
  );
  const [isLost, setIsLost] = useState(false);

  const locate = useLocateDevice();

  async function handleLocate() {
    const { status, data: position } = await locate.run();
    if (status === "alreadyRunning") return;
    setIsLost(!position);
    if (!position) return;
    setPin(position);
    setRegion({ ...position, radiusMiles: 0.5 });
  }

  return (
    <Sheet
      title="Tap the map where it is"
      holdsWork={pin !== start}
      footer={
        <PillButton
          label="Put the pin here"
          disabled={pin === start}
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
          onPress={setPin}
          style={styles.placingMap}
        />
      </Card>
      <TextButton
        centered
        icon="locate"
        label={locate.busy ? "Finding you…" : "I’m at the property"}
        onPress={handleLocate}
      />
      {isLost && (
        <Notice
          tone="caution"
          text="We couldn’t get your position. Tap the map instead, or allow location in Settings."
        />
      )}
    </Sheet>
  );
}

function PinField() {
  const { setValue } = useFormContext();
  const {
    field: { value: lat },
    fieldState,
  } = useController({ name: "lat" });
  const [lng, pinPlaced] = useWatch({ name: ["lng", "pinPlaced"] });
  const zipPlace = useZipPlace();
  const [placingFrom, setPlacingFrom] = useState(undefined);
  const pin = lat === null || lng === null ? null : { lat, lng };
  const milesFromZip = pin && zipPlace ? milesBetween(pin, zipPlace) : 0;

  function handlePlace(placed) {
    Object.entries({ pinPlaced: true, ...placed }).forEach(([name, value]) =>
      setValue(name, value, { shouldValidate: true }),
    );
    setPlacingFrom(undefined);
  }

  return (
    <Card flush>
      {pin && <PinnedMap place={{ ...pin, pinPlaced }} />}
      <Column style={styles.caption}>
        {fieldState.error ? (
          <Notice tone="danger" text={fieldState.error.message} />
        ) : (
          <AppText>
            {pin ? pinAccuracy(pinPlaced) : describeMissingPin(zipPlace)}
          </AppText>
        )}
        {pinPlaced && milesFromZip > FAR_FROM_ZIP_MILES && (
          <Notice
            tone="caution"
            text={`The pin is ${displayMiles(milesFromZip)} from this ZIP code.`}
          >
            <TextButton
              label="Move it to the ZIP code"
              color="caution"
              onPress={() => setValue("pinPlaced", false)}
            />
          </Notice>
        )}
        <PillButton
          label={pin ? "Move the pin" : "Place the pin by hand"}
          icon="location-outline"
          kind="outline"
          onPress={() => setPlacingFrom(pin)}
        />
      </Column>
      {placingFrom !== undefined && (
        <PinSheet
          start={placingFrom}
          onPlace={handlePlace}
          onClose={() => setPlacingFrom(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { padding: theme.space.lg },
  placingMap: { height: theme.size.map },
});

export default PinField;
