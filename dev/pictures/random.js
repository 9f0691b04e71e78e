import { hash } from "node:crypto";

/** Chance that repeats itself for the same keys. */
export function randomFor(...keys) {
  let draws = 0;
  const next = () =>
    parseInt(hash("sha256", `${keys}:${draws++}`).slice(0, 8), 16) / 2 ** 32;
  return {
    between: (low, high) => low + next() * (high - low),
    chance: (odds) => next() < odds,
    pick: (choices) => choices[Math.floor(next() * choices.length)],
  };
}

/**
 * Deals choices out in turn by the seed, where chance would repeat itself:
 * nearby whole numbers get different ones. Other seeds land anywhere.
 */
export function dealerFor(seed) {
  const turn = Number.isSafeInteger(seed)
    ? Math.abs(seed)
    : Math.floor(randomFor(seed).between(0, 1e9));
  return (choices, stride = 1) =>
    choices[((turn % choices.length) * stride) % choices.length];
}
