import { useEffect, useRef } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { milesBetween, readZip } from "@gablemark/domain";
import { usePlaceSearch } from "../../hooks/usePlaces";

const MAX_PIN_MILES_FROM_NEW_ZIP = 10;

export const useZip = () =>
  useWatch({ name: "zip", compute: (text) => readZip(text).value ?? null });

/** The place that the form's ZIP code names: null when there is none, undefined until that is known. */
export function useZipPlace() {
  const zip = useZip();
  const { status, data, isLoading } = usePlaceSearch(zip, {
    shouldRetryOnError: true,
  });
  return zip && status === "ready" && !isLoading
    ? (data.places.find((place) => place.zip === zip) ?? null)
    : undefined;
}

/**
 * Keeps a pin that nobody has placed at the center of the ZIP code, and fills in a
 * city and state that nobody has typed. It runs on every step, since the signal may
 * return on any.
 */
function ZipFollower() {
  const { getValues, setValue } = useFormContext();
  const zip = useZip();
  const place = useZipPlace();
  const pinPlaced = useWatch({ name: "pinPlaced" });
  const lastResolved = useRef({ zip, lat: getValues("lat") });
  const autofilled = useRef({});

  useEffect(() => {
    // Until a new ZIP resolves, no pin is better than the previous ZIP's.
    const isPinStale =
      zip !== null &&
      zip !== lastResolved.current.zip &&
      getValues("lat") === lastResolved.current.lat;
    if (!pinPlaced && (place !== undefined || isPinStale)) {
      setValue("lat", place?.lat ?? null);
      setValue("lng", place?.lng ?? null);
    }
    if (!place) return;
    const previousZip = lastResolved.current.zip ?? zip;
    const isPinAtPreviousAddress =
      pinPlaced &&
      previousZip !== zip &&
      milesBetween(getValues(), place) > MAX_PIN_MILES_FROM_NEW_ZIP;
    if (isPinAtPreviousAddress) setValue("pinPlaced", false);
    // In a reopened draft, the saved ZIP's own city counts as autofilled.
    const isSavedZip =
      !lastResolved.current.city && lastResolved.current.zip === zip;
    if (isSavedZip && getValues("city") === place.city)
      autofilled.current = { ...place };
    for (const name of ["city", "state"]) {
      const text = getValues(name).trim();
      if (text === "" || text === autofilled.current[name]) {
        setValue(name, place[name]);
        autofilled.current[name] = place[name];
      }
    }
    lastResolved.current = place;
  }, [zip, place, pinPlaced, getValues, setValue]);

  return null;
}

export default ZipFollower;
