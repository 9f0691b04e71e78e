import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import theme from "../../styles/theme";
import Header from "./Header";
import OfflineBanner from "./OfflineBanner";

/** A header, the offline banner, a body and a footer, kept above the keyboard. */
function ScreenFrame({
  banner,
  notice,
  footer,
  floating,
  children,
  ...header
}) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the footer's inset can go behind it.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.screen}
    >
      <Header {...header} />
      <OfflineBanner />
      {banner}
      <View style={styles.body}>
        {children}
        {floating && <View style={styles.floating}>{floating}</View>}
      </View>
      {notice}
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.color.page },
  body: { flex: 1 },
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
