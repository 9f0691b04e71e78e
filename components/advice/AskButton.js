import { useNavigation } from "@react-navigation/native";
import TextButton from "../common/TextButton";

/** Starts a message about `topic`, a flag's text or an item's title. */
function AskButton({ dealId, topic }) {
  const navigation = useNavigation();
  return (
    <TextButton
      label="Ask"
      spokenLabel={`Ask about: ${topic}`}
      icon="chatbubbles-outline"
      centered
      onPress={() => navigation.navigate("Conversation", { dealId, topic })}
    />
  );
}

export default AskButton;
