import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import BrandMark from "../common/BrandMark";
import { Column } from "../common/Stack";
import FormScrollView from "./FormScrollView";

/** The mark and name on ink, over one card. For screens outside anyone's account. */
function BrandScreen({ children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top }]}
    >
      <FormScrollView
        bounces={false}
        style={styles.page}
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <Column gap="xs" align="center" style={styles.brand}>
          <BrandMark />
          <AppText role="heading" variant="brand" color="card">
            Gablemark
          </AppText>
          <AppText color="onInk" align="center">
            Wholesale deals, checked before&nbsp;you&nbsp;see&nbsp;them.
          </AppText>
        </Column>
        <View style={styles.content}>{children}</View>
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.color.ink },
  page: { backgroundColor: theme.color.page },
  brand: {
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.huge,
    paddingBottom: theme.space.huge + theme.space.xxl,
    backgroundColor: theme.color.ink,
  },
  content: {
    ...theme.column,
    gap: theme.space.lg,
    padding: theme.space.lg,
    marginTop: -theme.size.thumb,
  },
});

export default BrandScreen;
