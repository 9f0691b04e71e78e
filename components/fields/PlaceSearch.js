import { useState } from "react";
import Icon from "../common/Icon";
import FieldFrame from "./FieldFrame";
import InputBox from "./InputBox";
import PlaceSuggestions from "./PlaceSuggestions";

const MAGNIFIER = <Icon name="search" color="ink" size="iconSmall" />;

function PlaceSearch({
  label,
  placeholder = "City or ZIP",
  otherwise,
  onChoose,
  ...frame
}) {
  const [text, setText] = useState("");

  function handleChoose(place) {
    setText("");
    onChoose(place);
  }

  return (
    <FieldFrame label={label} {...frame}>
      <InputBox
        label={label}
        prefix={MAGNIFIER}
        placeholder={placeholder}
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="search"
        value={text}
        onChangeText={setText}
      />
      {text !== "" && (
        <PlaceSuggestions
          text={text}
          otherwise={otherwise}
          onChoose={handleChoose}
        />
      )}
    </FieldFrame>
  );
}

export default PlaceSearch;
