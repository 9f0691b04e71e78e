import Section from "../common/Section";
import CompsSection from "./CompsSection";
import DealSpread from "./DealSpread";
import PrivateSection from "./PrivateSection";
import PropertySections from "./PropertySections";

/** A deal as it was last submitted, without its photos, for its wholesaler and for reviewers. */
function SubmissionSections({ deal, content }) {
  return (
    <>
      <Section title="The numbers">
        <DealSpread deal={deal} />
      </Section>
      <PropertySections deal={deal} />
      <PrivateSection content={content} dealId={deal.id} />
      <CompsSection content={content} />
    </>
  );
}

export default SubmissionSections;
