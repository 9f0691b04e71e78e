import { useState } from "react";
import { createBackend } from "../services/BackendService";
import { MEDIA_STORE_METHODS } from "../services/MediaStore";
import { PUSH_SENDER_METHODS } from "../services/PushSender";
import { setErrorReporter } from "../utils/errors";
import createRequiredContext from "./createRequiredContext";

const [AdaptersContext, useAdapters] = createRequiredContext("Adapters");

function requireMethods(name, adapter, methods) {
  const missing =
    adapter && methods.find((method) => typeof adapter[method] !== "function");
  if (missing) throw new Error(`The ${name} handed to App has no ${missing}()`);
}

function AdaptersProvider({
  adapters: { firebase, errorReporter, ...adapters },
  children,
}) {
  const [value] = useState(() => {
    setErrorReporter(errorReporter);
    requireMethods("mediaStore", adapters.mediaStore, MEDIA_STORE_METHODS);
    requireMethods("pushSender", adapters.pushSender, PUSH_SENDER_METHODS);
    return { ...adapters, backend: createBackend(firebase) };
  });
  return <AdaptersContext value={value}>{children}</AdaptersContext>;
}

export { AdaptersProvider, useAdapters };
