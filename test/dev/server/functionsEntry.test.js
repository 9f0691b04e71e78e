import { requestJson } from "../../../dev/request.js";
import { createFunctions } from "../../../functions/createFunctions.js";
import { call, urlOf } from "../../support/stack/index.js";

test("the emulator runs every function that production does", async () => {
  const { backends } = await requestJson(`${urlOf("functions")}/backends`);
  const running = backends[0].functionTriggers.map(({ name }) => name);
  expect(new Set(running)).toEqual(
    new Set([...Object.keys(createFunctions({})), "bare"]),
  );
});

test("the bench's baseline commits a write each time", async () => {
  const { calls } = await call(null, "bare");
  expect(await call(null, "bare")).toEqual({ calls: calls + 1 });
});
