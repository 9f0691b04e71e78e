import { useEffect } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { mayContainPlace, splitPastedAddress } from "@gablemark/domain";
import { usePlaceSearch } from "../../hooks/usePlaces";

/**
 * Moves the city, state and ZIP code of a full address in the street field into their
 * own fields. Mount it whenever neither that field nor the city is being edited.
 */
function AddressSplitter() {
  const { getValues, setValue } = useFormContext();
  const [address, city] = useWatch({ name: ["address", "city"] });
  const { data } = usePlaceSearch(mayContainPlace(address) ? address : null, {
    shouldRetryOnError: true,
  });

  useEffect(() => {
    const parts =
      data &&
      splitPastedAddress({ address, city, zip: getValues("zip") }, data.places);
    for (const [name, value] of Object.entries(parts ?? {}))
      setValue(name, value);
  }, [address, city, data, getValues, setValue]);

  return null;
}

export default AddressSplitter;
