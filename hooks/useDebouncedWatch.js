import { useEffect, useState } from "react";
import { useFormContext } from "react-hook-form";
import { useDebouncedCallback } from "use-debounce";
import theme from "../styles/theme";

/**
 * Returns `select(values)` for the surrounding form, updated on the first change and
 * again when typing pauses, not on every keystroke. The result must be JSON data.
 */
export default function useDebouncedWatch(select) {
  const { getValues, subscribe } = useFormContext();
  // Held as text, so that an equal result causes no render.
  const readJson = () => JSON.stringify(select(getValues()));
  const [json, setJson] = useState(readJson);
  const updateJson = useDebouncedCallback(
    () => setJson(readJson()),
    theme.motion.slow,
    { leading: true },
  );

  useEffect(
    () => subscribe({ formState: { values: true }, callback: updateJson }),
    [subscribe, updateJson],
  );
  return JSON.parse(json);
}
