import { execa } from "execa";

// Runs the command line in its arguments, and stops it when the launcher ends. Even a
// SIGKILL of the launcher, which runs none of its cleanup, closes this process's stdin.

const SHUTDOWN_TIMEOUT_MS = 50_000;

const [command, ...args] = process.argv.slice(2);
const shutdown = new AbortController();
const child = execa(command, args, {
  stdin: "ignore",
  all: true,
  buffer: false,
  reject: false,
  // Sends one SIGTERM, however often shutdown is requested.
  cancelSignal: shutdown.signal,
  forceKillAfterDelay: SHUTDOWN_TIMEOUT_MS,
});

// Relayed and not inherited: a write to a dead launcher would crash the child before it saved.
child.all.on("data", (chunk) => process.stdout.write(chunk));
process.stdout.on("error", () => shutdown.abort());
process.stdin.on("close", () => shutdown.abort()).resume();
process.on("SIGTERM", () => shutdown.abort());

process.exitCode = (await child).exitCode ?? 1;
process.stdin.destroy();
