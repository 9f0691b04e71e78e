import fs from "node:fs";
import { posix } from "node:path";
import { ACCESS_TABLE, DEALS } from "./accessTable.js";
import { buildProfiles, USERS } from "./fixtures.js";
import { isAllowed, setUpRulesProject } from "./rulesProject.js";

const { getBackend, writeDocuments } = setUpRulesProject();

const OPERATIONS = {
  get: (backend, { path }) => backend.read(path),
  list: (backend, { path, where }) =>
    backend.list({ collection: posix.dirname(path), where }),
  listUnfiltered: (backend, { path }) =>
    backend.list({ collection: posix.dirname(path) }),
  create: (backend, { path, fields, update }) =>
    backend.set(path, { ...fields, ...update }),
  update: (backend, { path, update }) => backend.update(path, update),
  delete: (backend, { path }) => backend.remove(path),
};

const CASES = ACCESS_TABLE.flatMap((row) =>
  Object.keys(OPERATIONS)
    .filter((operation) => operation !== "listUnfiltered" || row.where)
    .map((operation) => ({ ...row, operation })),
);

const { wholesaler, deniedBuyer, buyer, reviewer } = USERS;
const OWNERS = { wholesaler, deniedBuyer, buyer, reviewer };

const SCENARIOS = [
  {
    name: "active accounts",
    users: { signedOut: {}, noRole: { uid: "noRole" }, ...USERS },
    column: "allowed",
  },
  {
    name: "deleted accounts with a valid token",
    users: OWNERS,
    profileOverrides: { deletedAt: new Date(1) },
    column: "allowedWhenInactive",
  },
  {
    name: "suspended accounts with a valid token",
    users: OWNERS,
    profileOverrides: { suspendedAt: new Date(1) },
    column: "allowedWhenInactive",
  },
];

describe.each(SCENARIOS)("$name", ({ users, profileOverrides, column }) => {
  const sharedDocuments = { ...buildProfiles(profileOverrides), ...DEALS };

  beforeAll(() => writeDocuments(sharedDocuments));

  async function filterAllowedUsers(names, testCase) {
    const runOperation = OPERATIONS[testCase.operation];
    const results = await Promise.all(
      names.map((name) =>
        isAllowed(runOperation(getBackend(users[name]), testCase)),
      ),
    );
    return names.filter((name, index) => results[index]);
  }

  describe.each(CASES)("$operation $path", (row) => {
    const { path, operation } = row;
    const testCase = { ...row, fields: sharedDocuments[path] ?? row.fields };
    const expected = row[column][operation] ?? [];
    const others = Object.keys(users).filter(
      (name) => !expected.includes(name),
    );

    beforeEach(() =>
      writeDocuments({
        [path]: operation === "create" ? null : testCase.fields,
      }),
    );
    afterEach(() => writeDocuments({ [path]: testCase.fields }));

    test(`allows ${expected.join(", ") || "nobody"}`, async () => {
      // The others go first, since an allowed write changes the document.
      expect(await filterAllowedUsers(others, testCase)).toEqual([]);
      expect(await filterAllowedUsers(expected, testCase)).toEqual(expected);
    });
  });
});

test("the table covers every collection in firestore.rules", () => {
  const rules = fs.readFileSync("firestore.rules", "utf8");
  const matched = [...rules.matchAll(/match \/(?!databases)(\w+)/g)].map(
    ([, collection]) => collection,
  );
  const covered = ACCESS_TABLE.map(({ path }) => path.split("/").at(-2));
  expect(covered).toEqual(expect.arrayContaining(matched));
});
