import { useState } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { describeUncoveredArea, milesBetween } from "@gablemark/domain";
import theme from "../../styles/theme";
import { displayCity, displayMiles } from "../../utils/deals";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";
import { Column } from "../common/Stack";
import TextButton from "../common/TextButton";
import { pinAccuracy } from "../deals/PropertySections";
import PinnedMap from "../map/PinnedMap";
import PinSheet from "../map/PinSheet";
import { useZip, useZipPlace } from "./ZipFollower";

const FAR_FROM_ZIP_MILES = 25;

/** `zipPlace` is as `useZipPlace` returns it. */
function describePin({ pin, pinPlaced, zip, zipPlace }) {
  if (pin && zipPlace && !pinPlaced)
    return `The pin marks the center of ZIP code ${zipPlace.zip} (${displayCity(zipPlace)}).`;
  if (pin) return pinAccuracy(pinPlaced);
  if (zipPlace !== null)
    return "The pin appears once we’ve looked up the ZIP code.";
  return (
    describeUncoveredArea(zip) ??
    "We don’t know that ZIP code. Check it, or place the pin yourself."
  );
}

function PinField() {
  const { setValue } = useFormContext();
  const {
    field: { value: lat },
    fieldState,
  } = useController({ name: "lat" });
  const [lng, pinPlaced] = useWatch({ name: ["lng", "pinPlaced"] });
  const zip = useZip();
  const zipPlace = useZipPlace();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pin = lat === null || lng === null ? null : { lat, lng };
  const milesFromZip = pin && zipPlace ? milesBetween(pin, zipPlace) : 0;

  function handlePlace(position) {
    setValue("pinPlaced", true);
    setValue("lat", position.lat);
    setValue("lng", position.lng);
    setIsSheetOpen(false);
  }

  return (
    <Card flush>
      {pin && <PinnedMap place={{ ...pin, pinPlaced }} />}
      <Column style={styles.caption}>
        {fieldState.error ? (
          <Notice tone="danger" text={fieldState.error.message} />
        ) : (
          <AppText>{describePin({ pin, pinPlaced, zip, zipPlace })}</AppText>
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
          onPress={() => setIsSheetOpen(true)}
        />
      </Column>
      {isSheetOpen && (
        <PinSheet
          start={pin}
          onPlace={handlePlace}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { padding: theme.space.lg },
});

export default PinField;
