const channels = (hex) =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));

export function mix(from, to, amount) {
  const target = channels(to);
  const blended = channels(from).map((value, index) =>
    Math.round(value + (target[index] - value) * amount),
  );
  return `#${Buffer.from(blended).toString("hex")}`;
}

// Shadows lean cool and lights lean warm, which keeps flat color from going dull.
const NIGHT = "#1D2333";
const SUNLIGHT = "#FFFBF0";

export const darker = (color, amount) => mix(color, NIGHT, amount);
export const lighter = (color, amount) => mix(color, SUNLIGHT, amount);
export const faint = (color, opacity) => `rgba(${channels(color)},${opacity})`;
export const shadow = (opacity) => faint(NIGHT, opacity);
export const glow = (opacity) => faint(SUNLIGHT, opacity);

export const WHITE = "#FBF8F1";
export const IRON = "#333B42";
export const STEEL = "#BAC4C9";
export const BRASS = "#E2B350";
export const COPPER = "#C97C4B";
export const BRICK = "#9E513C";
export const LUMBER = "#CFA26B";
export const RUST = "#A65A28";
export const RED = "#C2452F";
export const CONCRETE = "#DDD4C2";
export const LAMPLIGHT = "#FBDD96";
