import { execFileSync } from "node:child_process";
import theme from "../../styles/theme";

// Without a type checker, a misspelled token silently becomes undefined.
test("every theme token that the source names is defined", () => {
  const references = execFileSync(
    "grep",
    [
      "-rhoE",
      "theme\\.\\w+\\.\\w+",
      "components",
      "screens",
      "navigation",
      "hooks",
    ],
    { encoding: "utf8" },
  )
    .trim()
    .split("\n");
  const undefinedTokens = references.filter((reference) => {
    const [, group, token] = reference.split(".");
    return theme[group]?.[token] === undefined;
  });
  expect(undefinedTokens).toEqual([]);
});
