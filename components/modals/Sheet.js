import { useEffect, useState } from "react";
import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useAnimatedTo from "../../hooks/useAnimatedTo";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import { Column, Row } from "../common/Stack";
import FormScrollView from "../layout/FormScrollView";
import AppModal from "./AppModal";
import useDiscardGuard from "./useDiscardGuard";

/** A sheet's buttons can appear under the finger, where a double tap would press one. */
function useIsOpening() {
  const [hasSettled, setHasSettled] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasSettled(true), theme.motion.slow);
    return () => clearTimeout(timeoutId);
  }, []);
  return !hasSettled;
}

/**
 * The one bottom sheet, for every choice and confirmation. It is open while it is
 * rendered. With `hasUnsavedChanges`, it asks before it calls `onClose`.
 */
function Sheet({
  title,
  scrollKey,
  footer,
  hasUnsavedChanges,
  onClose,
  children,
}) {
  const { requestClose, discardPrompt } = useDiscardGuard(
    hasUnsavedChanges,
    onClose,
  );
  const insets = useSafeAreaInsets();
  const translateY = useAnimatedTo(0, theme.size.tile);
  const isOpening = useIsOpening();
  return (
    <AppModal transparent label={title} onClose={requestClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={requestClose}
        style={[
          styles.backdrop,
          isOpening && styles.untouchable,
          { paddingTop: insets.top + theme.space.xl },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={requestClose}
        />
        <Animated.View
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <Row style={styles.heading}>
            <AppText
              role="heading"
              aria-level={2}
              variant="figure"
              numberOfLines={3}
              grow
            >
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={requestClose} />
          </Row>
          <FormScrollView
            key={scrollKey}
            tabIndex={0}
            contentContainerStyle={styles.body}
          >
            {children}
          </FormScrollView>
          {(discardPrompt ?? footer) && (
            <Column gap="sm" style={styles.footer}>
              {discardPrompt ?? footer}
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: "flex-end",
    backgroundColor: theme.color.scrim,
    overflow: "hidden",
  },
  untouchable: { pointerEvents: "none" },
  sheet: {
    ...theme.column,
    flexShrink: 1,
    borderTopLeftRadius: theme.radius.card,
    borderTopRightRadius: theme.radius.card,
    backgroundColor: theme.color.card,
  },
  heading: {
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.sm,
    paddingTop: theme.space.md,
  },
  footer: { padding: theme.space.lg, paddingTop: theme.space.sm },
  body: {
    gap: theme.space.lg,
    padding: theme.space.lg,
    paddingTop: theme.space.sm,
  },
});

export default Sheet;
