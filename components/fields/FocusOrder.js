import { createContext, useContext, useLayoutEffect, useState } from "react";
import { Keyboard } from "react-native";
import { createStore, useStore } from "zustand";

const createInputStore = () => createStore(() => ({ inputs: [] }));

const FocusOrderContext = createContext(createInputStore());

/** Inputs mount in any order, since some depend on the values of others. */
const compareTreeOrder = (first, second) =>
  first.compareDocumentPosition(second) & Node.DOCUMENT_POSITION_FOLLOWING
    ? -1
    : 1;

/** The keyboard's Next key moves through the inputs inside it. */
export function FocusOrder({ children }) {
  const [store] = useState(createInputStore);
  return <FocusOrderContext value={store}>{children}</FocusOrderContext>;
}

/** Adds an input to the enclosing FocusOrder, and returns the TextInput props for its return key. */
export function useFocusOrder(inputRef) {
  const store = useContext(FocusOrderContext);

  useLayoutEffect(() => {
    const input = inputRef.current;
    store.setState(({ inputs }) => ({
      inputs: [...inputs, input].sort(compareTreeOrder),
    }));
    return () =>
      store.setState(({ inputs }) => ({
        inputs: inputs.filter((other) => other !== input),
      }));
  }, [store, inputRef]);

  // Undefined until the order is known: iOS labels a number pad's button only once.
  const returnKeyType = useStore(store, ({ inputs }) => {
    if (!inputs.includes(inputRef.current)) return undefined;
    return inputs.at(-1) === inputRef.current ? "done" : "next";
  });

  function focusNextInput() {
    const { inputs } = store.getState();
    const nextInput = inputs[inputs.indexOf(inputRef.current) + 1];
    if (nextInput) nextInput.focus();
    else Keyboard.dismiss();
  }

  return {
    returnKeyType,
    submitBehavior: "submit",
    onSubmitEditing: focusNextInput,
  };
}
