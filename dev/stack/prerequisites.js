import { once } from "node:events";
import { createServer } from "node:net";
import { execa } from "execa";
import pRetry from "p-retry";
import which from "which";
import { SetupError } from "./scope.js";

/** A stack whose launcher was killed needs a few seconds to save and stop. */
const PORT_RETRY_OPTIONS = { retries: 15, minTimeout: 1000, factor: 1 };

export async function requireTools() {
  if (!(await which("firebase", { nothrow: true }))) {
    throw new SetupError(
      "The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14",
    );
  }
  // macOS has a `java` on its PATH even when no Java is installed.
  if ((await execa("java", ["-version"], { reject: false })).failed) {
    throw new SetupError(
      "Java is missing. The Firestore emulator needs version 17 or later on your PATH.",
    );
  }
}

async function probePort(port, host) {
  const probe = createServer();
  await once(probe.listen(port, host), "listening");
  await once(probe.close(), "close");
}

export async function requireFreePorts(ports, host) {
  for (const [name, port] of Object.entries(ports)) {
    await pRetry(() => probePort(port, host), {
      ...PORT_RETRY_OPTIONS,
      onFailedAttempt({ attemptNumber }) {
        if (attemptNumber === 1)
          console.log(`Waiting for port ${port} (${name}), which is busy...`);
      },
    }).catch(() => {
      throw new SetupError(
        `Port ${port} (${name}) is busy. Stop the program that is using it and try again.`,
      );
    });
  }
}
