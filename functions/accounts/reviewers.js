import { isActive } from "@gablemark/domain";
import { readQuery } from "../lib/store.js";

export async function listActiveReviewerIds(server) {
  const reviewers = await readQuery(
    server,
    server.db.collection("users").where("role", "==", "reviewer"),
  );
  return reviewers.filter(isActive).map(({ id }) => id);
}
