import { useConnectivity } from "../../context/ConnectivityContext";
import Notice from "../common/Notice";
import PillButton from "../common/PillButton";

/** The button that sends a task to the server, under whatever is stopping it. */
function SendButton({ task, disabled, ...button }) {
  const { isOnline } = useConnectivity();
  return (
    <>
      <Notice
        tone={isOnline ? "danger" : "caution"}
        text={
          isOnline
            ? task.error?.message
            : "You’re offline. This needs a connection."
        }
      />
      <PillButton
        busy={task.busy}
        disabled={disabled || !isOnline}
        {...button}
      />
    </>
  );
}

export default SendButton;
