import { useFormContext, useWatch } from "react-hook-form";
import { findState } from "@gablemark/domain";
import { displayCity } from "../../utils/deals";
import Notice from "../common/Notice";
import TextButton from "../common/TextButton";
import { useZipPlace } from "./ZipFollower";

/** Warns when the ZIP code is in another state than the one entered. A few ZIP codes do cross a state line. */
function ZipNotice() {
  const { setValue } = useFormContext();
  const zipPlace = useZipPlace();
  const state = findState(useWatch({ name: "state" }));
  if (!zipPlace || !state || state.code === zipPlace.state) return null;

  function handleUseZipPlace() {
    setValue("city", zipPlace.city);
    setValue("state", zipPlace.state);
  }

  return (
    <Notice
      tone="caution"
      text={`ZIP code ${zipPlace.zip} is in ${displayCity(zipPlace)}, not in ${state.name}. Check it, since the pin follows the ZIP code.`}
    >
      <TextButton
        label={`Change the city to ${displayCity(zipPlace)}`}
        color="caution"
        onPress={handleUseZipPlace}
      />
    </Notice>
  );
}

export default ZipNotice;
