/** Parses the command-line option `name` with the zod schema `field`. */
export function readOption(options, name, field) {
  const { data, error } = field.safeParse(options[name] ?? "");
  if (error) throw new Error(`--${name}: ${error.issues[0].message}`);
  return data;
}
