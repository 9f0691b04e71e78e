import { StyleSheet, View } from "react-native";
import theme from "../../styles/theme";
import { initialsOf } from "../../utils/people";
import AppText from "./AppText";

function Avatar({ name }) {
  return (
    <View aria-hidden style={styles.circle}>
      <AppText variant="title" color="card" allowFontScaling={false}>
        {initialsOf(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: theme.size.target,
    height: theme.size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.link,
  },
});

export default Avatar;
