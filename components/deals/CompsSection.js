import { assessComps, formatDollars } from "@gablemark/domain";
import useToday from "../../hooks/useToday";
import AppText from "../common/AppText";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import CompRow from "./CompRow";

function CompsSection({ content: { comps, sqft } }) {
  const { value } = assessComps({ comps, sqft }, useToday());
  if (comps.length === 0) return null;
  return (
    <Section title="Submitted comps">
      <RowGroup>
        {comps.map((comp, index) => (
          <CompRow key={index} comp={comp} sqft={sqft} />
        ))}
      </RowGroup>
      {value !== null && (
        <AppText variant="caption">{`By price per square foot, the usable comps point to ${formatDollars(value)}. That method tends to overvalue a run-down house.`}</AppText>
      )}
    </Section>
  );
}

export default CompsSection;
