import { useEffect } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { readZip } from "@gablemark/domain";
import useLookup from "../../hooks/useLookup";

/** The place that the form's ZIP code names: null when there is none, undefined until that is known. */
export function useZipPlace() {
  const zip = useWatch({
    name: "zip",
    compute: (text) => readZip(text).value ?? null,
  });
  const { status, data, isLoading } = useLookup(
    "places.search",
    zip && { text: zip },
    undefined,
    { keepPreviousData: false },
  );
  return zip && status === "ready" && !isLoading
    ? (data.places.find((place) => place.zip === zip) ?? null)
    : undefined;
}

/**
 * Keeps a pin that nobody has placed at the center of the ZIP code, and fills in
 * a blank city and state. It runs on every step, since the signal may return on any.
 */
function ZipFollower() {
  const form = useFormContext();
  const place = useZipPlace();
  const pinPlaced = useWatch({ name: "pinPlaced" });
  const { getValues, setValue, getFieldState } = form;

  useEffect(() => {
    if (place === undefined) return;
    const set = (name, value) =>
      setValue(name, value, { shouldValidate: getFieldState(name).invalid });
    if (!pinPlaced)
      ["lat", "lng"].forEach((name) => set(name, place?.[name] ?? null));
    if (place)
      ["city", "state"]
        .filter((name) => !getValues(name).trim())
        .forEach((name) => set(name, place[name]));
  }, [place, pinPlaced, getValues, setValue, getFieldState]);

  return null;
}

export default ZipFollower;
