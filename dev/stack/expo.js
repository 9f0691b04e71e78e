import { request } from "../request.js";
import { originOf } from "../stacks.js";
import { fromRoot } from "./paths.js";
import { EXPO_ENV, startServer } from "./programs.js";
import { SetupError } from "./scope.js";

const READY = /Logs for your project will appear below/;
/** Progress bars, and what React logs on every page load. */
const ROUTINE =
  /[░▓]|\(1 module\)|React DevTools|Running application|"rootTag"|: (ON|OFF)\.$/;

/** Starts Metro and builds the web bundle, so that the first visit is quick. */
export async function startExpo(scope, { stack, lan }) {
  // Its opening lines give the address before anything works there.
  let isPastGreeting = false;
  await startServer(
    scope,
    [
      "expo",
      "start",
      `--port=${stack.ports.web}`,
      lan ? "--lan" : "--localhost",
    ],
    {
      cwd: fromRoot("dev"),
      // "localhost" must mean 127.0.0.1, where the rest of the stack listens.
      env: {
        ...EXPO_ENV,
        NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ""} --dns-result-order=ipv4first`,
      },
      ready: READY,
      onLine: (line) =>
        isPastGreeting && !ROUTINE.test(line) && console.log(line),
    },
  );
  isPastGreeting = true;

  const origin = originOf(stack, "web");
  const page = await (await request(origin)).text();
  const [, script] = page.match(/<script src="([^"]+)"/);
  const bundle = await fetch(new URL(script, origin));
  await bundle.arrayBuffer();
  if (!bundle.ok) throw new SetupError("The web bundle did not build.");
}
