import { useController, useFormContext, useWatch } from "react-hook-form";
import useDoubleTapGuard from "../../hooks/useDoubleTapGuard";
import OptionPill from "../common/OptionPill";
import { Column, Row } from "../common/Stack";
import { SEARCH_ICON } from "../fields/InputBox";
import PlaceSuggestions, { placeName } from "../fields/PlaceSuggestions";
import TextField from "../fields/TextField";

const removeMarket = (markets, name) =>
  markets.filter((market) => market.name !== name);

/** Adds a search result to the application's markets, and clears the search text. */
export function addMarket(form, place) {
  const name = placeName(place);
  form.setValue("markets", [
    ...removeMarket(form.getValues("markets"), name),
    { name, lat: place.lat, lng: place.lng },
  ]);
  form.setValue("marketQuery", "");
}

function MarketsField() {
  const form = useFormContext();
  const {
    field: { value: markets, onChange },
    fieldState,
  } = useController({ name: "markets" });
  const query = useWatch({ name: "marketQuery" });
  const handleRemove = useDoubleTapGuard((name) =>
    onChange(removeMarket(markets, name)),
  );
  return (
    <Column gap="sm">
      <TextField
        name="marketQuery"
        label="Target markets"
        placeholder="Add a city or ZIP"
        prefix={SEARCH_ICON}
        error={query ? undefined : fieldState.error?.message}
        autoCorrect={false}
        autoCapitalize="words"
      />
      {Boolean(query) && (
        <PlaceSuggestions
          text={query}
          onChoose={(place) => addMarket(form, place)}
        />
      )}
      {markets.length > 0 && (
        <Row wrap>
          {markets.map(({ name }) => (
            <OptionPill
              key={name}
              role="button"
              selected
              label={name}
              spokenLabel={`Remove ${name}`}
              trailingIcon="close"
              onPress={() => handleRemove(name)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

export default MarketsField;
