export * from "./deals.js";
export * from "./documents.js";
export * from "./generators.js";
export * from "./inputs.js";
export * from "./offers.js";
export * from "./showings.js";
export * from "./testServer.js";
export * from "./users.js";
