import { fillFields, renderApp, tapControl } from "../../support/app";
import { screen } from "@testing-library/react-native";

test("an unanswered question is listed until a reviewer replies", async () => {
  await renderApp({ user: "Renee", path: "queue" });
  await tapControl("1 unanswered question");
  await tapControl(/Asked /);
  await fillFields({ Message: "Yes, that price would work." });
  await tapControl(/^Send/);
  await tapControl("Back");

  expect(screen.getByText("Every question is answered")).toBeOnTheScreen();
});
