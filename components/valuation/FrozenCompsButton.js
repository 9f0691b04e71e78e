import { useState } from "react";
import { formatCount } from "@gablemark/domain";
import TextButton from "../common/TextButton";
import Sheet from "../modals/Sheet";
import FrozenComps from "./FrozenComps";

/** Opens FrozenComps in a sheet. Renders nothing without a `valuation`. */
function FrozenCompsButton({ valuation, arv }) {
  const [isOpen, setIsOpen] = useState(false);
  if (!valuation) return null;
  return (
    <>
      <TextButton
        label={`See ${formatCount(valuation.comps.length, "comparable sale")}`}
        icon="pricetags-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Comparable sales" onClose={() => setIsOpen(false)}>
          <FrozenComps valuation={valuation} arv={arv} />
        </Sheet>
      )}
    </>
  );
}

export default FrozenCompsButton;
