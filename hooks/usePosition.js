import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { findPosition } from "../services/LocationService";
import useTask from "./useTask";

/**
 * The device's position, or null while it is unknown or denied. It is read again
 * whenever the app returns to the foreground. Permission is requested when `ask` becomes true.
 */
export default function usePosition({ ask }) {
  const [position, setPosition] = useState(null);

  useEffect(() => {
    findPosition({ ask }).then(setPosition);
  }, [ask]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") findPosition({ ask: false }).then(setPosition);
    });
    return () => subscription.remove();
  }, []);

  return position;
}

/** A task that requests permission and resolves to a precise position, or to null. */
export const useLocateDevice = () =>
  useTask(() => findPosition({ ask: true, precise: true }), "locateDevice");
