import {
  fillFields,
  findBrowserOnlyOutput,
  getTopLayer,
  renderApp,
  tapControl,
} from "../support/app";
import { render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import ROUTES from "../../navigation/routes";
import { SCREEN_STATES } from "../support/screens/states.js";

const matchesRoute = (statePath, routePath) =>
  new RegExp(`^${routePath.replace(/:\w+/g, "[^/]+")}(\\?|$)`).test(statePath);

test("every route has a screen state", () => {
  const hasState = (audience, route) =>
    SCREEN_STATES.some(
      (state) =>
        state.audience === audience && matchesRoute(state.path, route.path),
    );
  const routesWithoutState = Object.entries(ROUTES).flatMap(
    ([audience, { tabs, stack }]) =>
      Object.entries({ ...tabs, ...stack })
        .filter(([, route]) => !hasState(audience, route))
        .map(([name]) => `${audience}.${name}`),
  );

  expect(routesWithoutState).toEqual([]);
});

test("the output check finds a number outside Text and a CSS-only style", () => {
  render(<View style={{ visibility: "hidden" }}>{0}</View>);

  expect(findBrowserOnlyOutput(screen.toJSON())).toEqual([
    'style "visibility" on <View>',
    'text "0" inside <View>',
  ]);
});

test.each(SCREEN_STATES)(
  "$name renders its content as valid native output",
  async ({ user, path, steps, expectedText }) => {
    await renderApp({ user, path });
    for (const { name, role, text } of steps) {
      if (text) await fillFields({ [name]: text });
      else await tapControl(name, role);
    }

    const [content] = getTopLayer().getAllByText(expectedText, {
      exact: false,
    });
    expect(content).toBeOnTheScreen();
    expect(findBrowserOnlyOutput(screen.toJSON())).toEqual([]);
  },
);
