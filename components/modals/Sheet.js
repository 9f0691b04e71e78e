import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useAnimatedTo from "../../hooks/useAnimatedTo";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import { Column, Row } from "../common/Stack";
import AppModal from "./AppModal";

/** The one bottom sheet, for every choice and confirmation. It is open while it is rendered. */
function Sheet({ title, scrollKey, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  const translateY = useAnimatedTo(0, theme.size.tile);
  return (
    <AppModal transparent label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { paddingTop: insets.top + theme.space.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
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
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            key={scrollKey}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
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
