import { useNavigation } from "@react-navigation/native";
import { toTab } from "../../utils/destinations";
import PillButton from "../common/PillButton";

function OtherDealsButton({ grow }) {
  const navigation = useNavigation();
  return (
    <PillButton
      label="See other deals"
      grow={grow}
      onPress={() => navigation.navigate(...toTab("Feed"))}
    />
  );
}

export default OtherDealsButton;
