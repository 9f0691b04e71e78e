import { formatDollars, formatList, listCompErrors } from "@gablemark/domain";
import useToday from "../../hooks/useToday";
import { describeComp, joinWithDots } from "../../utils/deals";
import AppText from "../common/AppText";
import ListRow from "../common/ListRow";

/** A comparable sale, and whether it can be used for a property of `sqft`. */
function CompRow({ comp, sqft, ...row }) {
  const errors = listCompErrors(comp, {
    sqft: sqft ?? comp.sqft,
    today: useToday(),
  });
  const isUsable = errors.length === 0;
  return (
    <ListRow
      icon={isUsable ? "checkmark-circle" : "alert-circle"}
      iconColor={isUsable ? "action" : "caution"}
      title={joinWithDots(comp.address, formatDollars(comp.price))}
      subtitle={describeComp(comp)}
      {...row}
    >
      <AppText variant="tag" color={isUsable ? "action" : "caution"}>
        {isUsable ? "Usable" : `Not usable: it ${formatList(errors)}`}
      </AppText>
    </ListRow>
  );
}

export default CompRow;
