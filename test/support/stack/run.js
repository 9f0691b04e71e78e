// Usage: run.js [--web] <command> [arguments]
import { runAttached } from "../../../dev/stack/programs.js";
import { startIndexCheck } from "./indexCheck.js";
import { withTestStack } from "./start.js";

const web = process.argv[2] === "--web";
const commandLine = process.argv.slice(web ? 3 : 2);

// In a run this short, the JVM's optimizing compiler uses more CPU than it saves.
process.env.JAVA_TOOL_OPTIONS ??= "-XX:TieredStopAtLevel=1 -XX:+UseSerialGC";

await withTestStack(
  async (scope) => {
    const checkIndexes = startIndexCheck(scope);
    const exitCode = await runAttached(scope, commandLine);
    await checkIndexes();
    return exitCode;
  },
  { web },
);
