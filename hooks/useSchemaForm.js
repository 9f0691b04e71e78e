import { toNestErrors } from "@hookform/resolvers";
import { useEffect } from "react";
import { useForm } from "react-hook-form";

/** The dotted name of each field in react-hook-form's nested `errors`. */
const listInvalidFields = (errors) =>
  Object.entries(errors ?? {}).flatMap(([name, error]) =>
    typeof error?.message === "string"
      ? name
      : listInvalidFields(error).map((child) => `${name}.${child}`),
  );

/**
 * A react-hook-form resolver's result, with each field's first message. The package's
 * own resolvers would add a second copy of react-hook-form to the phone bundles.
 */
function validateValues(schema, values, options) {
  const { success, data, error } = schema.safeParse(values);
  if (success) return { values: data, errors: {} };
  const errorsByName = {};
  for (const { path, message } of error.issues)
    errorsByName[path.join(".") || "root"] ??= { message };
  return { values: {}, errors: toNestErrors(errorsByName, options) };
}

/** A form checked by a domain schema, or by a function from its values to one. */
export default function useSchemaForm(schema, defaultValues) {
  const form = useForm({
    defaultValues,
    resolver: async (values, context, options) =>
      validateValues(
        typeof schema === "function" ? schema(values) : schema,
        values,
        options,
      ),
  });

  // The library revalidates only the edited field, but an edit can resolve another field's error.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ errors }) {
          const invalidFields = listInvalidFields(errors);
          if (invalidFields.length > 0) form.trigger(invalidFields);
        },
      }),
    [form],
  );

  return form;
}
