import { once } from "node:events";
import { createServer } from "node:net";
import { execa } from "execa";
import which from "which";
import { SetupError } from "./scope.js";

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

export async function requireFreePorts(ports, host) {
  for (const [name, port] of Object.entries(ports)) {
    const probe = createServer();
    await once(probe.listen(port, host), "listening").catch(() => {
      throw new SetupError(
        `Port ${port} (${name}) is busy. Stop the program that is using it and try again.`,
      );
    });
    await once(probe.close(), "close");
  }
}
