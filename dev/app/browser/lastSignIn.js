import { onIdTokenChanged } from "firebase/auth";

const LAST_SIGN_IN = "dev.lastSignIn";
const TAB_SEEN = "dev.tabSeen";
const OPEN_TAB = "dev.openTab";

/** A tab holds the lock while it lives. Only localhost and https have locks. */
async function isOnlyTab() {
  const others = await navigator.locks?.query();
  navigator.locks?.request(
    OPEN_TAB,
    { mode: "shared" },
    () => new Promise(() => {}),
  );
  return !others?.held.some(({ name }) => name === OPEN_TAB);
}

/**
 * Each tab keeps its own sign-in, which ends with the tab. So that a restart
 * feels as it does on a phone, the first tab to open takes up the last one.
 */
export async function restoreLastSignIn() {
  if ((await isOnlyTab()) && !sessionStorage.getItem(TAB_SEEN)) {
    const entries = JSON.parse(localStorage.getItem(LAST_SIGN_IN)) ?? [];
    for (const [key, value] of entries) sessionStorage.setItem(key, value);
  }
  sessionStorage.setItem(TAB_SEEN, "yes");
}

export function rememberSignIns(auth) {
  onIdTokenChanged(auth, () => {
    const entries = Object.entries(sessionStorage).filter(([key]) =>
      key.startsWith("firebase:"),
    );
    localStorage.setItem(LAST_SIGN_IN, JSON.stringify(entries));
  });
}
