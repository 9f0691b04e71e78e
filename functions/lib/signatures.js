import { createHmac, timingSafeEqual } from "node:crypto";

/** The HMAC of `parts` under the server's secret, in hex. No part may contain a space. */
export const createSignature = ({ codeSecret }, ...parts) =>
  createHmac("sha256", codeSecret()).update(parts.join(" ")).digest("hex");

/** Compares two results of `createSignature` in constant time. */
export const isSameSignature = (left, right) =>
  timingSafeEqual(Buffer.from(left), Buffer.from(right));
