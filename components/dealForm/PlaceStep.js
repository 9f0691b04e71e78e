import { useState } from "react";
import { useFormContext } from "react-hook-form";
import { readZip } from "@gablemark/domain";
import Card from "../common/Card";
import { Row } from "../common/Stack";
import PlaceSuggestions from "../fields/PlaceSuggestions";
import TextField from "../fields/TextField";
import PinField from "./PinField";

// A street alone has nothing to complete; a comma or a closing ZIP means the city came too.
const HOLDS_A_PLACE = /,\s*\p{L}{3}|\s\d{5}(-?\d{4})?\s*$/u;

function PlaceStep() {
  const form = useFormContext();
  const [typing, setTyping] = useState(null);

  function handleChoose({ street, city, state, zip, lat, lng, wholeCity }) {
    const hasCloserPin =
      form.getValues("pinPlaced") ||
      (wholeCity && readZip(form.getValues("zip")).value);
    const found = {
      city,
      state,
      ...(street && { address: street }),
      // A city's central ZIP is only a guess, so that one is left for them to type.
      ...(!wholeCity && { zip }),
      ...(!hasCloserPin && { lat, lng }),
    };
    Object.entries(found).forEach(([name, value]) =>
      form.setValue(name, value, { shouldValidate: true }),
    );
    setTyping(null);
    if (wholeCity) form.setFocus("zip");
  }

  const completes = (name, when = () => true) => ({
    name,
    onChanged: (text) => setTyping(when(text) ? { name, text } : null),
  });
  const suggestions = (name) =>
    typing?.name === name && (
      <PlaceSuggestions
        text={typing.text}
        otherwise="Type the rest yourself and place the pin by hand."
        onChoose={handleChoose}
      />
    );

  return (
    <>
      <Card>
        <TextField
          {...completes("address", (text) => HOLDS_A_PLACE.test(text))}
          label="Street address"
          placeholder="Type it, or paste a full address"
          autoCapitalize="words"
          autoCorrect={false}
        />
        {suggestions("address")}
        <TextField
          {...completes("city")}
          label="City"
          autoCapitalize="words"
          autoCorrect={false}
        />
        {suggestions("city")}
        <Row gap="md" align="flex-start">
          <TextField
            name="state"
            label="State"
            autoCapitalize="characters"
            autoCorrect={false}
            grow
          />
          <TextField
            {...completes("zip", (text) => !readZip(text).value)}
            label="ZIP code"
            inputMode="numeric"
            grow
          />
        </Row>
        {suggestions("zip")}
      </Card>
      <PinField />
    </>
  );
}

export default PlaceStep;
