export * from "./controls";
export * from "./nativeChecks";
export * from "./renderApp";
