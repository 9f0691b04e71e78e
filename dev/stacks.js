/** `npm run dev` and the tests each have a project and ports of their own. */
export const DEV_STACK = {
  projectId: "demo-gablemark",
  ports: {
    web: 8081,
    standIns: 8025,
    smtp: 2525,
    auth: 9099,
    firestore: 8080,
    firestoreSocket: 9150,
    functions: 5001,
    hub: 4400,
    logging: 4500,
    eventarc: 9299,
    tasks: 9499,
  },
};

export const TEST_STACK = {
  projectId: "demo-gablemark-test",
  ports: Object.fromEntries(
    Object.entries(DEV_STACK.ports).map(([name, port]) => [name, port + 10000]),
  ),
};

export const LOOPBACK = "127.0.0.1";

export function originOf(stack, service, host = LOOPBACK) {
  return `http://${host}:${stack.ports[service]}`;
}

export function callableUrl(stack, name) {
  return `${originOf(stack, "functions")}/${stack.projectId}/us-central1/${name}`;
}

/** The variables that point firebase-admin at a stack, and at nothing else. */
export function emulatorEnv({ projectId, ports }) {
  return {
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    METADATA_SERVER_DETECTION: "none",
  };
}
