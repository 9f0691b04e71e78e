export * from "./controls";
export * from "./dateTimePicker";
export * from "./errors";
export * from "./nativeChecks";
export * from "./renderApp";
export * from "./renderUpgradedApp";
