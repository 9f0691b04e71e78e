import { Animated, StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../components/common/AppText";
import Icon from "../components/common/Icon";
import Tappable from "../components/common/Tappable";
import useAnimatedTo from "../hooks/useAnimatedTo";
import theme from "../styles/theme";

const MARKER_WIDTH = theme.space.xxl + theme.space.xs;

function TabBar({ state, descriptors, navigation, insets }) {
  const tabWidth =
    Math.min(useWindowDimensions().width, theme.size.content) /
    state.routes.length;
  const translateX = useAnimatedTo(
    (state.index + 0.5) * tabWidth - MARKER_WIDTH / 2,
  );

  function handleTabPress({ key, name }) {
    // useScrollToTop listens for this event.
    navigation.emit({ type: "tabPress", target: key });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        <Animated.View
          style={[styles.marker, { transform: [{ translateX }] }]}
        />
        {state.routes.map((route, index) => {
          const { title, icon } = descriptors[route.key].options;
          const isSelected = index === state.index;
          return (
            <Tappable
              key={route.key}
              role="tab"
              label={title}
              aria-selected={isSelected}
              onPress={() => handleTabPress(route)}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                color={isSelected ? "ink" : "muted"}
                size="iconButton"
              />
              <AppText
                variant={isSelected ? "tag" : "caption"}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {title}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: theme.size.line,
    borderColor: theme.color.divider,
    backgroundColor: theme.color.card,
  },
  tabs: { ...theme.column, flexDirection: "row" },
  tab: {
    flex: 1,
    alignItems: "center",
    paddingTop: theme.space.md,
    paddingBottom: theme.space.sm,
  },
  marker: {
    position: "absolute",
    width: MARKER_WIDTH,
    height: theme.space.xs,
    borderBottomLeftRadius: theme.radius.field,
    borderBottomRightRadius: theme.radius.field,
    backgroundColor: theme.color.ink,
  },
});

export default TabBar;
