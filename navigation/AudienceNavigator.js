import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo, useState } from "react";
import ErrorBoundary from "../components/layout/ErrorBoundary";
import { useAdapters } from "../context/AdaptersContext";
import { useMarkRead } from "../hooks/useNotifications";
import useReducedMotion from "../hooks/useReducedMotion";
import { getDestination } from "../utils/destinations";
import ROUTES from "./routes";
import TabBar from "./TabBar";

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const getPaths = (routes) =>
  Object.fromEntries(
    Object.entries(routes).map(([name, { path }]) => [name, path]),
  );

function buildLinkingOptions({ tabs, stack }, initialUrl) {
  const screens = {
    ...(tabs && { Home: { screens: getPaths(tabs) } }),
    ...getPaths(stack),
  };
  // The first screen goes under any linked one, so Back always has somewhere to go.
  return {
    prefixes: ["gablemark://"],
    config: { initialRouteName: Object.keys(screens)[0], screens },
    ...(initialUrl !== undefined && { getInitialURL: () => initialUrl }),
  };
}

const screensOf = ({ Screen }, routes) =>
  Object.entries(routes).map(([name, { component, options }]) => (
    <Screen key={name} name={name} component={component} options={options} />
  ));

// Keyed by its subject, so that a link to another deal never inherits this one's form.
const guarded = ({ children, navigation, route: { params } }) => (
  <ErrorBoundary
    key={`${params?.dealId} ${params?.showingId}`}
    onLeave={navigation.canGoBack() ? navigation.goBack : undefined}
  >
    {children}
  </ErrorBoundary>
);

/** Unless undefined, `initialUrl` replaces the URL that launched the app, which the system never clears. */
function AudienceNavigator({ audience, initialUrl, onReady }) {
  const { tabs, stack } = ROUTES[audience];
  const { pushSender } = useAdapters();
  const { markRead } = useMarkRead();
  const container = useNavigationContainerRef();
  const linking = useMemo(
    () => buildLinkingOptions(ROUTES[audience], initialUrl),
    [audience, initialUrl],
  );
  const animation = useReducedMotion() ? "none" : "default";
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // The push that launched the app can arrive on subscription, so wait for the navigator.
    if (!tabs || !isReady) return undefined;
    return pushSender?.onOpen((push) => {
      if (push.notificationId) markRead(push.notificationId);
      container.navigate(...getDestination(push, audience));
    });
  }, [tabs, isReady, pushSender, container, audience, markRead]);

  function handleReady() {
    setIsReady(true);
    onReady?.();
  }

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      onReady={handleReady}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={guarded}
      >
        {tabs && (
          <Stack.Screen name="Home">
            {() => (
              <Tabs.Navigator
                screenOptions={{ headerShown: false }}
                screenLayout={guarded}
                tabBar={(props) => <TabBar {...props} />}
              >
                {screensOf(Tabs, tabs)}
              </Tabs.Navigator>
            )}
          </Stack.Screen>
        )}
        {screensOf(Stack, stack)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default AudienceNavigator;
