import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";

/** A form checked by a domain schema, or by a function from its values to one. */
export default function useSchemaForm(schema, defaultValues) {
  return useForm({
    defaultValues,
    resolver: (values, ...rest) =>
      standardSchemaResolver(
        typeof schema === "function" ? schema(values) : schema,
      )(values, ...rest),
  });
}
