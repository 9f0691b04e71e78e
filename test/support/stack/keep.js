import { untilStopped } from "../../../dev/stack/scope.js";
import { withTestStack } from "./start.js";

await withTestStack(
  () => {
    console.log("The test stack is up. Test runs will use it until Ctrl-C.");
    return untilStopped();
  },
  { keep: true },
);
