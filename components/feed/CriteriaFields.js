import { useController, useFormContext, useWatch } from "react-hook-form";
import { formatCount, PROPERTY_TYPES } from "@gablemark/domain";
import { optionsOf } from "../../utils/deals";
import CapsuleSwitch from "../common/CapsuleSwitch";
import Card from "../common/Card";
import OptionPill from "../common/OptionPill";
import Section from "../common/Section";
import { Row } from "../common/Stack";
import { SPREAD_MEANING } from "../deals/SpreadCard";
import ChoiceField from "../fields/ChoiceField";
import FieldFrame from "../fields/FieldFrame";
import { SEARCH_ICON } from "../fields/InputBox";
import MoneyField from "../fields/MoneyField";
import PickerField from "../fields/PickerField";
import PlaceSuggestions, { placeName } from "../fields/PlaceSuggestions";
import TextField from "../fields/TextField";
import ToggleField from "../fields/ToggleField";

const USUAL_RADII = [5, 10, 25, 50, 100, 250];

const BEDS = [
  { value: null, label: "Any" },
  ...[2, 3, 4, 5].map((beds) => ({ value: beds, label: `${beds}+` })),
];

export const SearchNamingFields = ({ hint }) => (
  <>
    <TextField name="label" label="Name" hint={hint} />
    <ToggleField name="notify" label="Alert me to new matches" />
  </>
);

function BedsField() {
  const { field } = useController({ name: "criteria.minBeds" });
  return (
    <FieldFrame label="Beds">
      <CapsuleSwitch
        label="Beds"
        options={BEDS}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

function LocationFields() {
  const { setValue, clearErrors } = useFormContext();
  const [name, radiusMiles, placeQuery] = useWatch({
    name: ["criteria.placeName", "criteria.radiusMiles", "placeQuery"],
  });
  // A map area can have any radius.
  const radii = [...new Set([...USUAL_RADII, radiusMiles])].sort(
    (a, b) => a - b,
  );

  function setPlace(place) {
    const options = { shouldDirty: true };
    setValue("placeQuery", "", options);
    clearErrors("placeQuery");
    setValue("criteria.placeName", place ? placeName(place) : "", options);
    setValue("criteria.centerLat", place?.lat ?? null, options);
    setValue("criteria.centerLng", place?.lng ?? null, options);
  }

  if (!name)
    return (
      <>
        <TextField
          name="placeQuery"
          label="City or ZIP"
          placeholder="Anywhere"
          hint={!placeQuery && "Or use “Search this area” on the map."}
          prefix={SEARCH_ICON}
          shownValue=""
          autoCorrect={false}
          autoCapitalize="words"
        />
        {Boolean(placeQuery) && (
          <PlaceSuggestions text={placeQuery} onChoose={setPlace} />
        )}
      </>
    );
  return (
    <>
      <Row>
        <OptionPill
          role="button"
          selected
          label={name}
          spokenLabel={`Remove ${name}`}
          trailingIcon="close"
          onPress={() => setPlace(null)}
        />
      </Row>
      <PickerField
        name="criteria.radiusMiles"
        label="Within"
        options={radii.map((miles) => ({
          value: miles,
          label: formatCount(miles, "mile"),
        }))}
      />
    </>
  );
}

/** The fields of a form's `criteria`. */
function CriteriaFields() {
  return (
    <>
      <Section title="Where">
        <Card>
          <LocationFields />
        </Card>
      </Section>
      <Section title="Property">
        <Card>
          <ChoiceField
            name="criteria.propertyTypes"
            label="Type"
            options={optionsOf(PROPERTY_TYPES)}
          />
          <BedsField />
        </Card>
      </Section>
      <Section title="Money">
        <Card>
          <MoneyField
            name="criteria.minPrice"
            label="Lowest price"
            placeholder="Any"
          />
          <MoneyField
            name="criteria.maxPrice"
            label="Highest price"
            placeholder="Any"
          />
          <MoneyField
            name="criteria.maxRepairs"
            label="Maximum repairs"
            placeholder="Any"
          />
          <MoneyField
            name="criteria.minSpread"
            label="Minimum spread"
            placeholder="Any"
            hint={SPREAD_MEANING}
          />
        </Card>
      </Section>
    </>
  );
}

export default CriteriaFields;
