import { runCommand } from "../../../scripts/operatorCommands.js";
import { getDocument } from "../../support/server/index.js";
import { setUpServer } from "../accounts/helpers.js";

const STORE_URL = "https://apps.example.com/gablemark";

const server = setUpServer();

const setMinVersion = (...args) =>
  runCommand(["set-min-version", ...args], () => server);

test("a version is stored without its prefix and spaces", async () => {
  await setMinVersion("--version", " V2.1 ");
  expect(await getDocument(server, "settings/app")).toMatchObject({
    minVersion: "2.1",
  });
});

test("a store URL lasts through later versions", async () => {
  await setMinVersion("--version", "2.0.0", "--ios-url", STORE_URL);
  await setMinVersion("--version", "2.1.0");
  expect(await getDocument(server, "settings/app")).toMatchObject({
    iosUrl: STORE_URL,
  });
});

test("an invalid version names the option", () =>
  expect(setMinVersion("--version", "latest")).rejects.toThrow(
    "--version: Enter a version such as 2.1.0.",
  ));
