import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { getLocationReset, mayContainPlace, readZip } from "@gablemark/domain";
import Card from "../common/Card";
import { Row } from "../common/Stack";
import NumberField from "../fields/NumberField";
import PlaceSuggestions from "../fields/PlaceSuggestions";
import TextField from "../fields/TextField";
import AddressSplitter from "./AddressSplitter";
import PinField from "./PinField";
import ZipNotice from "./ZipNotice";

/** For each field, whether its text has anything to complete. */
const SEARCH_CONDITIONS = {
  address: mayContainPlace,
  city: () => true,
  zip: (text) => !readZip(text).value,
};

function FieldSuggestions({ name, onChoose }) {
  const text = useWatch({ name });
  if (!SEARCH_CONDITIONS[name](text)) return null;
  return (
    <PlaceSuggestions
      text={text}
      otherwise="Type the rest yourself and place the pin by hand."
      onChoose={onChoose}
    />
  );
}

function PlaceStep() {
  const form = useFormContext();
  const [editedField, setEditedField] = useState(null);

  function setValues(values) {
    for (const [name, value] of Object.entries(values))
      form.setValue(name, value);
  }

  function handleChoose({ street, city, state, zip, lat, lng, wholeCity }) {
    const isSameZip =
      !wholeCity && zip === readZip(form.getValues("zip")).value;
    if (street && !isSameZip)
      setValues(getLocationReset(form.getValues(), city) ?? {});
    const hasCloserPin =
      form.getValues("pinPlaced") ||
      (wholeCity && readZip(form.getValues("zip")).value);
    setValues({
      city,
      state,
      ...(street && { address: street }),
      // A city's central ZIP is only a guess, so that one is left for them to type.
      ...(!wholeCity && { zip }),
      ...(!hasCloserPin && { lat, lng }),
    });
    setEditedField(null);
    if (wholeCity) form.setFocus("zip");
  }

  const getFieldProps = (name) => ({
    name,
    autoCorrect: false,
    onFocus: () => setEditedField((field) => (field === name ? field : null)),
    onChanged: () => setEditedField(name),
  });
  const renderSuggestions = (name) =>
    editedField === name && (
      <FieldSuggestions name={name} onChoose={handleChoose} />
    );

  return (
    <>
      {!["address", "city"].includes(editedField) && <AddressSplitter />}
      <Card>
        <TextField
          {...getFieldProps("address")}
          label="Street address"
          placeholder="Type it, or paste a full address"
          autoCapitalize="words"
        />
        {renderSuggestions("address")}
        <TextField
          {...getFieldProps("city")}
          label="City"
          autoCapitalize="words"
        />
        {renderSuggestions("city")}
        <Row gap="md" align="flex-start">
          <TextField
            {...getFieldProps("state")}
            label="State"
            autoCapitalize="characters"
            grow
          />
          <NumberField {...getFieldProps("zip")} label="ZIP code" grow />
        </Row>
        {renderSuggestions("zip")}
        <ZipNotice />
      </Card>
      <PinField />
    </>
  );
}

export default PlaceStep;
