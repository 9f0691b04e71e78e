import { useNavigation } from "@react-navigation/native";
import usePerson from "../../hooks/usePerson";
import { joinWithDots } from "../../utils/deals";
import ContactRow from "../account/ContactRow";
import Card from "../common/Card";
import Section from "../common/Section";
import TextButton from "../common/TextButton";

function WholesalerSection({ deal: { wholesalerId }, record }) {
  const navigation = useNavigation();
  const person = usePerson(wholesalerId);
  if (!person) return null;
  return (
    <Section
      title="Wholesaler"
      action={
        <TextButton
          label="Their deals"
          onPress={() =>
            navigation.navigate("WholesalerDeals", { wholesalerId })
          }
        />
      }
    >
      <Card>
        <ContactRow
          person={person}
          detail={
            record &&
            joinWithDots(
              `${record.submitted} submitted`,
              `${record.accepted} accepted`,
              `${record.sold} sold`,
            )
          }
        />
      </Card>
    </Section>
  );
}

export default WholesalerSection;
