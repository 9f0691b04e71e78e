import { useFormContext, useWatch } from "react-hook-form";
import {
  FACTS,
  OCCUPANCIES,
  PROPERTY_TYPES,
  splitBedsAndBaths,
} from "@gablemark/domain";
import { optionsOf } from "../../utils/deals";
import Card from "../common/Card";
import { Row } from "../common/Stack";
import ChoiceField from "../fields/ChoiceField";
import LotSizeField from "../fields/LotSizeField";
import NumberField from "../fields/NumberField";
import PickerField from "../fields/PickerField";
import TextField from "../fields/TextField";
import AdviceBeside from "./AdviceBeside";

function HouseFields() {
  const { getValues, setValue } = useFormContext();

  function copyBaths(bedsText) {
    const rooms = splitBedsAndBaths(bedsText);
    if (rooms) setValue("baths", rooms.baths);
  }

  function removeBathsFromBeds() {
    const rooms = splitBedsAndBaths(getValues("beds"));
    if (rooms) setValue("beds", rooms.beds);
  }

  return (
    <>
      <Row gap="md" align="flex-start">
        <NumberField
          name="beds"
          label="Beds"
          grow
          onChanged={copyBaths}
          onBlur={removeBathsFromBeds}
        />
        <NumberField name="baths" label="Baths" inputMode="decimal" grow />
      </Row>
      <Row gap="md" align="flex-start">
        <NumberField name="sqft" label="Square feet" groupsDigits grow />
        <NumberField name="yearBuilt" label="Year built" grow />
      </Row>
      <LotSizeField name="lotSqft" hint="The lot size is optional." />
    </>
  );
}

function PropertyStep() {
  const isLand = useWatch({ name: "propertyType" }) === "land";
  return (
    <>
      <AdviceBeside fields={Object.keys(FACTS)} />
      <Card>
        <PickerField
          name="propertyType"
          label="Property type"
          options={optionsOf(PROPERTY_TYPES)}
        />
        {isLand ? <LotSizeField name="sqft" /> : <HouseFields />}
        <ChoiceField
          name="occupancy"
          label="Occupancy"
          options={optionsOf(OCCUPANCIES)}
        />
        <TextField
          name="notes"
          label="Notes"
          optional
          multiline
          tall
          hint="Buyers read these. Describe the property, and leave out lockbox codes and phone numbers."
        />
      </Card>
    </>
  );
}

export default PropertyStep;
