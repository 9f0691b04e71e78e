// Usage: run.js [--web] <command> [arguments]
import { runAttached } from "../../../dev/stack/programs.js";
import { withTestStack } from "./start.js";

const web = process.argv[2] === "--web";
const commandLine = process.argv.slice(web ? 3 : 2);

await withTestStack((scope) => runAttached(scope, commandLine), { web });
