import { USUAL_ASSUMPTIONS } from "@gablemark/domain";
import useRemembered from "./useRemembered";

/** The buyer's inputs to Run the numbers, as [assumptions, setAssumptions]. */
export default function useAssumptions() {
  return useRemembered("assumptions", USUAL_ASSUMPTIONS);
}
