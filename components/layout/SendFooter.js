import { useConnectivity } from "../../context/ConnectivityContext";
import PillButton from "../common/PillButton";
import Footer from "./Footer";

/** A footer whose main button sends a task to the server. `children` go before the button. */
function SendFooter({
  task,
  error,
  caption,
  offlineCaption = "You’re offline. This needs a connection.",
  disabled,
  grow = true,
  children,
  ...button
}) {
  const { isOnline } = useConnectivity();
  return (
    <Footer
      error={error ?? task.error?.message}
      caption={isOnline ? caption : offlineCaption}
    >
      {children}
      <PillButton
        grow={grow}
        busy={task.busy}
        disabled={disabled || !isOnline}
        {...button}
      />
    </Footer>
  );
}

export default SendFooter;
