/**
 * Keeps the framed app's history in the outer page, so that the address bar,
 * reload and Back work as they would with no frame.
 */
export function shareHistoryWithParent() {
  const outer = window.parent;
  const replaceHere = history.replaceState.bind(history);
  const follow = () =>
    replaceHere(outer.history.state, "", outer.location.href);

  for (const method of ["pushState", "replaceState"]) {
    history[method] = (...entry) => {
      outer.history[method](...entry);
      follow();
    };
  }
  outer.onpopstate = ({ state }) => {
    follow();
    dispatchEvent(new PopStateEvent("popstate", { state }));
  };
  follow();
}
