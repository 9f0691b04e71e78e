import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { useAdapters } from "../context/AdaptersContext";
import useTask from "./useTask";

/** A task that calls the action `name`. A retry with the same input reuses its request id, so a lost reply can't repeat the change. */
export default function useServerAction(name) {
  const { backend } = useAdapters();
  const pendingRequest = useRef(null);

  return useTask(async (input = {}) => {
    const fingerprint = JSON.stringify([name, input]);
    if (pendingRequest.current?.fingerprint !== fingerprint)
      pendingRequest.current = { fingerprint, requestId: randomUUID() };
    const result = await backend.call(
      name,
      input,
      pendingRequest.current.requestId,
    );
    pendingRequest.current = null;
    return result;
  }, name);
}
