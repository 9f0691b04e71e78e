import { describeMissingFields } from "@gablemark/domain";
import useDebouncedWatch from "../../hooks/useDebouncedWatch";
import Footer from "../layout/Footer";

/** Names what the step still needs. It watches the form by itself, so typing renders nothing else. */
function StepFooter({ step, children }) {
  const caption = useDebouncedWatch((values) =>
    describeMissingFields(values, step),
  );
  return <Footer caption={caption}>{children}</Footer>;
}

export default StepFooter;
