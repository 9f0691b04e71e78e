export * from "./controls";
export * from "./errors";
export * from "./nativeChecks";
export * from "./renderApp";
export * from "./renderUpgradedApp";
