import { createContext, useContext } from "react";

/** A context and its hook, which throws outside the provider. */
export default function createRequiredContext(name) {
  const Context = createContext(undefined);
  function useRequired() {
    const value = useContext(Context);
    if (value === undefined)
      throw new Error(`use${name} needs ${name}Provider above it`);
    return value;
  }
  return [Context, useRequired];
}
