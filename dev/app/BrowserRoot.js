import { DEV_STACK, TEST_STACK } from "../stacks";
import BrowserApp from "./browser/BrowserApp";
import { shareHistoryWithParent } from "./browser/frameHistory";
import { installLibraryShims } from "./browser/libraryShims";
import { normalizePickerFileTypes } from "./browser/pickerFileTypes";
import { startTab, takeParam } from "./browser/startTab";
import Workbench from "./browser/Workbench";

const stack =
  Number(location.port) === TEST_STACK.ports.web ? TEST_STACK : DEV_STACK;

const choice = takeParam("panel");
if (choice) sessionStorage.setItem("dev.panel", choice);
const hasPanel =
  (sessionStorage.getItem("dev.panel") ??
    (stack === DEV_STACK ? "on" : "off")) === "on";

const frame = window.frameElement;
const wide = matchMedia("(min-width: 820px)");

installLibraryShims();
normalizePickerFileTypes();
if (frame) shareHistoryWithParent();
else if (hasPanel) wide.addEventListener("change", () => location.reload());

const isWorkbench = hasPanel && !frame && wide.matches;
const tab = isWorkbench ? null : startTab(stack);

tab?.then(({ session }) =>
  frame?.dispatchEvent(new CustomEvent("session", { detail: session })),
);

/** A wide window shows the workbench, which loads this same page in its frame. */
function BrowserRoot() {
  return isWorkbench ? (
    <Workbench />
  ) : (
    <BrowserApp tab={tab} hasDrawer={hasPanel && !frame} />
  );
}

export default BrowserRoot;
