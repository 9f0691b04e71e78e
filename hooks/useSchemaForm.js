import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useEffect } from "react";
import { useForm } from "react-hook-form";

/** The dotted name of each field in react-hook-form's nested `errors`. */
const listInvalidFields = (errors) =>
  Object.entries(errors ?? {}).flatMap(([name, error]) =>
    typeof error?.message === "string"
      ? name
      : listInvalidFields(error).map((child) => `${name}.${child}`),
  );

/** A form checked by a domain schema, or by a function from its values to one. */
export default function useSchemaForm(schema, defaultValues) {
  const form = useForm({
    defaultValues,
    resolver: (values, ...rest) =>
      standardSchemaResolver(
        typeof schema === "function" ? schema(values) : schema,
      )(values, ...rest),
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
