import { useWatch } from "react-hook-form";
import { FACTS, OCCUPANCIES, PROPERTY_TYPES } from "@gablemark/domain";
import { optionsOf } from "../../utils/deals";
import Card from "../common/Card";
import { Row } from "../common/Stack";
import ChoiceField from "../fields/ChoiceField";
import NumberField from "../fields/NumberField";
import PickerField from "../fields/PickerField";
import TextField from "../fields/TextField";
import AdviceBeside from "./AdviceBeside";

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
        {!isLand && (
          <Row gap="md" align="flex-start">
            <NumberField name="beds" label="Beds" grow />
            <NumberField name="baths" label="Baths" inputMode="decimal" grow />
          </Row>
        )}
        <Row gap="md" align="flex-start">
          <NumberField
            name="sqft"
            label={isLand ? "Lot square feet" : "Square feet"}
            groupsDigits
            grow
          />
          {!isLand && <NumberField name="yearBuilt" label="Year built" grow />}
        </Row>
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
