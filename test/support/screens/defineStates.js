/** A step that taps the first control whose accessible name is `name`, a string or a RegExp. */
export const tapOn = (name, role = "button") => ({ name, role });

/** A step that enters `text` in the field labeled `name`. */
export const typeInto = (name, text) => ({ name, role: "textbox", text });

/**
 * `audience` is a key of navigation/routes.js, and `user` the first name of a
 * scenario account. Each row is [name, path, expectedText, ...steps]. The path
 * is empty for a screen outside the navigator.
 */
export const defineStates = ({ audience, user }, rows) =>
  rows.map(([name, path, expectedText, ...steps]) => ({
    name: `${audience}-${name}`,
    audience,
    user,
    path,
    expectedText,
    steps,
  }));
