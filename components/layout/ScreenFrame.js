import { useNavigation } from "@react-navigation/native";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useSystemBack from "../../hooks/useSystemBack";
import theme from "../../styles/theme";
import useDiscardGuard from "../modals/useDiscardGuard";
import Header from "./Header";
import OfflineBanner from "./OfflineBanner";

/**
 * A header, the offline banner, a body and a footer, kept above the keyboard. With
 * `hasUnsavedChanges`, going back asks first.
 */
function ScreenFrame({
  banner,
  notice,
  footer,
  floating,
  hasUnsavedChanges = false,
  children,
  ...header
}) {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { requestClose, confirmDiscard, discardPrompt } = useDiscardGuard(
    hasUnsavedChanges,
    navigation.goBack,
  );
  useSystemBack(hasUnsavedChanges, requestClose, confirmDiscard);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the footer's inset can go behind it.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.screen}
    >
      <Header onBack={requestClose} {...header} />
      <OfflineBanner />
      {banner}
      <View style={styles.body}>
        {children}
        {floating && <View style={styles.floating}>{floating}</View>}
      </View>
      {notice}
      {discardPrompt ? (
        <View style={[styles.promptBar, { paddingBottom: insets.bottom }]}>
          <View style={styles.prompt}>{discardPrompt}</View>
        </View>
      ) : (
        footer
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.color.page },
  body: { flex: 1 },
  promptBar: {
    backgroundColor: theme.color.card,
    boxShadow: theme.shadow.floating,
  },
  prompt: { ...theme.column, padding: theme.space.lg },
  floating: {
    position: "absolute",
    bottom: theme.space.lg,
    alignSelf: "center",
    minWidth: theme.size.gallery,
    borderRadius: theme.radius.pill,
    boxShadow: theme.shadow.floating,
  },
});

export default ScreenFrame;
