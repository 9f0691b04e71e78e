import { listOfferWarnings } from "@gablemark/domain";
import usePerson from "../../hooks/usePerson";
import usePropertyToday from "../../hooks/usePropertyToday";
import { useBuyerQualification } from "../../hooks/useQualification";
import Notice from "../common/Notice";

/** For reviewers. Renders nothing for an offer with nothing to check. */
function OfferWarnings({ offer, deal }) {
  const warnings = listOfferWarnings({
    offer,
    deal,
    buyer: usePerson(offer.buyerId),
    qualification: useBuyerQualification(offer.buyerId).data,
    today: usePropertyToday(deal),
  });
  return <Notice tone="caution" text={warnings.join(" ")} />;
}

export default OfferWarnings;
