import useSWRImmutable from "swr/immutable";
import { findPosition } from "../services/LocationService";

/** Where the device is: undefined until known, null when denied. Permission is requested only with `ask`. */
export default function usePosition({ ask }) {
  return useSWRImmutable(["position", ask], () => findPosition({ ask })).data;
}
