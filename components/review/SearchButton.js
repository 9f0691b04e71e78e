import { useNavigation } from "@react-navigation/native";
import FieldButton from "../fields/FieldButton";

export const SEARCH_PLACEHOLDER = "Address, wholesaler or phone";

function SearchButton() {
  const navigation = useNavigation();
  return (
    <FieldButton
      label="Search"
      placeholder={SEARCH_PLACEHOLDER}
      icon="search"
      onPress={() => navigation.navigate("DealSearch")}
    />
  );
}

export default SearchButton;
