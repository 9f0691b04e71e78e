// The long run: RANDOM_WALK_ACTIONS=10000 npm run test:server -- randomWalk --maxConcurrency=25
// RANDOM_WALK_SEED changes the draws. Which of two concurrent commits wins isn't seeded.
import { HOUR } from "@gablemark/domain";
import { createRandom, createTestServer } from "../../support/server/index.js";
import { createMany, getOutcome, NOW } from "../helpers.js";
import { findViolations } from "./invariants.js";
import { readState } from "./state.js";
import { addUser, STEPS } from "./steps.js";

const MIN_WALK_COUNT = 5;
const MAX_WALK_LENGTH = 200;
const CONCURRENT_ACTIONS = 4;
const WALK_TIMEOUT_MS = 1_800_000;
const USER_COUNTS = { reviewer: 2, wholesaler: 2, buyer: 3 };
const SETUP_STEPS = ["submit", "accept", "addTimes", "book", "makeOffer"];

// The emulator takes seconds to resolve a lock conflict, so the actions are
// divided among independent walks that run at the same time.
const actionCount = Number(process.env.RANDOM_WALK_ACTIONS ?? 200);
const walkLength = Math.min(actionCount / MIN_WALK_COUNT, MAX_WALK_LENGTH);
const baseSeed = process.env.RANDOM_WALK_SEED ?? "walk";
const seeds = Array.from(
  { length: Math.ceil(actionCount / walkLength) },
  (_, index) => `${baseSeed}-${index}`,
);

async function runStep(walk, name) {
  const target = walk.random.pick(STEPS[name].selectTargets(walk.state));
  return { name, outcome: await getOutcome(STEPS[name].run(walk, target)) };
}

function runRandomStep(walk) {
  const weightedNames = Object.entries(STEPS)
    .filter(([, step]) => step.selectTargets(walk.state).length > 0)
    .flatMap(([name, step]) => Array(step.weight).fill(name));
  return runStep(walk, walk.random.pick(weightedNames));
}

async function setUpWalk(server, random) {
  for (const [role, count] of Object.entries(USER_COUNTS)) {
    const state = await readState(server);
    await createMany(count, () => addUser({ server, random, state }, role));
  }
  for (const name of SETUP_STEPS) {
    await runStep({ server, random, state: await readState(server) }, name);
  }
}

/** Checks the invariants after every batch. Returns how many actions succeeded. */
async function runWalk(server, random) {
  await setUpWalk(server, random);
  let state = await readState(server);
  let successCount = 0;
  for (let index = 0; index < walkLength / CONCURRENT_ACTIONS; index++) {
    // All steps of a batch act on the same state, so each may be stale by its commit.
    const walk = { server, random, state };
    const batch = await createMany(CONCURRENT_ACTIONS, () =>
      runRandomStep(walk),
    );
    successCount += batch.filter(({ outcome }) => outcome === "ok").length;
    state = await readState(server);
    expect({ batch, violations: findViolations(state) }).toEqual({
      batch,
      violations: [],
    });
    server.advanceClock(Math.round(random.between(0, 8 * HOUR)));
  }
  return successCount;
}

test.concurrent.each(seeds)(
  "concurrent users never break an invariant (seed %s)",
  async (seed) => {
    const server = createTestServer({ now: NOW });

    const successCount = await runWalk(server, createRandom(seed)).finally(
      server.close,
    );

    // A walk that is mostly refused would keep every invariant trivially.
    expect(successCount).toBeGreaterThan(walkLength / 3);
  },
  WALK_TIMEOUT_MS,
);
