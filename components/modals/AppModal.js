import { useIsFocused } from "@react-navigation/native";
import { createContext, useContext, useEffect, useState } from "react";
import { Keyboard, Modal } from "react-native";

/** Holds the enclosing modal's `setHasNestedModal`, or null outside any modal. */
const ParentModalContext = createContext(null);

/** False inside a modal until the system has presented it. */
export const IsPresentedContext = createContext(true);

/** An edge-to-edge native modal that belongs to the screen that renders it. */
function AppModal({ label, transparent, onClose, children }) {
  const isScreenFocused = useIsFocused();
  const setParentHasNestedModal = useContext(ParentModalContext);
  const [hasNestedModal, setHasNestedModal] = useState(false);
  const [canPresent, setCanPresent] = useState(false);
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    // A KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    Keyboard.dismiss();
    // iOS refuses to present a modal in the frame that dismisses another.
    const frameId = requestAnimationFrame(() => setCanPresent(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  useEffect(() => {
    setParentHasNestedModal?.(true);
    return () => setParentHasNestedModal?.(false);
  }, [setParentHasNestedModal]);

  // A native modal would cover the screen that a link or a push opens, so it hides
  // with its own screen. Stacked modals stay: iOS cannot dismiss two at once.
  const isStacked = hasNestedModal || setParentHasNestedModal !== null;

  return (
    <Modal
      visible={canPresent && (isScreenFocused || isStacked)}
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={() => setIsPresented(true)}
      onRequestClose={onClose}
    >
      <ParentModalContext value={setHasNestedModal}>
        <IsPresentedContext value={isPresented}>{children}</IsPresentedContext>
      </ParentModalContext>
    </Modal>
  );
}

export default AppModal;
