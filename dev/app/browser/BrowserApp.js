import { use } from "react";
import App from "../../../App";
import PanelDrawer from "../panel/PanelDrawer";
import Banner from "./Banner";

function BrowserApp({ tab, hasDrawer }) {
  const { adapters, session, missingSettings } = use(tab);
  return (
    <>
      <App adapters={adapters} missingSettings={missingSettings} />
      {hasDrawer && <PanelDrawer session={session} />}
      <Banner />
    </>
  );
}

export default BrowserApp;
