import { useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from "@gablemark/domain";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import InputBox, { SEARCH_ICON } from "../../components/fields/InputBox";
import Screen from "../../components/layout/Screen";
import { SEARCH_PLACEHOLDER } from "../../components/review/SearchButton";
import SearchResults from "../../components/review/SearchResults";
import theme from "../../styles/theme";

/** Holds the text itself, so that a keystroke doesn't render the results again. */
function SearchInput({ onSearch }) {
  const [text, setText] = useState("");
  const search = useDebouncedCallback(onSearch, theme.motion.slow);

  function handleChange(nextText) {
    setText(nextText);
    search(nextText.trim());
  }

  return (
    <InputBox
      label="Search"
      prefix={SEARCH_ICON}
      placeholder={SEARCH_PLACEHOLDER}
      autoFocus
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      maxLength={MAX_SEARCH_LENGTH}
      value={text}
      onChangeText={handleChange}
    />
  );
}

function DealSearchScreen() {
  const [searchText, setSearchText] = useState("");
  return (
    <Screen lead title="Search">
      <Card>
        <SearchInput onSearch={setSearchText} />
      </Card>
      {searchText.length >= MIN_SEARCH_LENGTH ? (
        <SearchResults text={searchText} />
      ) : (
        <EmptyState
          icon="search"
          title="Find any deal or wholesaler"
          text="Type the start of a street, city or ZIP code, or of a wholesaler’s name or phone number."
        />
      )}
    </Screen>
  );
}

export default DealSearchScreen;
