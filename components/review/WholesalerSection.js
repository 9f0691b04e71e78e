import usePerson from "../../hooks/usePerson";
import { joinWithDots } from "../../utils/deals";
import ContactRow from "../account/ContactRow";
import Card from "../common/Card";
import Section from "../common/Section";

function WholesalerSection({ deal, record }) {
  const person = usePerson(deal.wholesalerId);
  if (!person) return null;
  return (
    <Section title="Wholesaler">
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
