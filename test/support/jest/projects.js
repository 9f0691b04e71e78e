import { availableParallelism } from "node:os";
import path from "node:path";
import android from "jest-expo/android/jest-preset.js";
import ios from "jest-expo/ios/jest-preset.js";

/** Jest's default leaves one core idle, which halves the speed on two cores. */
export const MAX_WORKERS = Math.min(availableParallelism(), 4);

/**
 * A worker retains the modules of each file that it has run. At 3 GB it can take longer
 * to exit than the 500 ms that Jest allows, and is force-exited with no handle open.
 */
export const WORKER_MEMORY_LIMIT = "1200MB";

const PRESETS = { ios, android };
const SCRIPTS = "\\.[jt]sx?$";

/** Prefixes of the packages that ship JSX or only ES modules. */
const UNCOMPILED = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@rnmapbox",
  "standard-navigation",
  "@?firebase/",
  "p-retry",
  "p-timeout",
  "is-network-error",
  "supercluster",
  "kdbush",
  "d3-",
  "internmap",
];

const shared = {
  rootDir: path.join(import.meta.dirname, "../../.."),
  modulePathIgnorePatterns: ["<rootDir>/dev/.data", "<rootDir>/dist"],
};

const inTestFolder = (pattern) => `<rootDir>/test/${pattern}`;

export function nodeProject(displayName, patterns) {
  return {
    ...shared,
    displayName,
    testEnvironment: "node",
    testMatch: patterns.map(inTestFolder),
    transformIgnorePatterns: ["/node_modules/(?!p-timeout)"],
    transform: {
      [SCRIPTS]: [
        "babel-jest",
        {
          plugins: [
            "@babel/plugin-transform-export-namespace-from",
            "@babel/plugin-transform-dynamic-import",
            "@babel/plugin-transform-modules-commonjs",
          ],
        },
      ],
    },
  };
}

export function phoneProjects(patterns, overrides) {
  return Object.entries(PRESETS).map(([platform, preset]) => {
    const [transformer, options] = preset.transform[SCRIPTS];
    // Without `engine`, Babel also compiles the syntax that a phone's Hermes runs natively.
    const caller = { ...options.caller, engine: "hermes" };
    const babel = [transformer, { caller, presets: ["babel-preset-expo"] }];
    return {
      ...shared,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: patterns.map(inTestFolder),
      transform: { [SCRIPTS]: babel, "\\.mjs$": babel },
      transformIgnorePatterns: [
        `/node_modules/(?!${UNCOMPILED.join("|")})`,
        "/node_modules/@react-native/babel-preset/",
      ],
      setupFiles: ["<rootDir>/test/support/jest/phoneSetup.js"],
      ...overrides,
    };
  });
}
