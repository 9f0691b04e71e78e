import { Jost_500Medium } from "@expo-google-fonts/jost/500Medium";
import { Jost_700Bold } from "@expo-google-fonts/jost/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ErrorBoundary from "./components/layout/ErrorBoundary";
import Toasts from "./components/layout/Toasts";
import StoredAccessCleanup from "./components/showings/StoredAccessCleanup";
import { AdaptersProvider } from "./context/AdaptersContext";
import { ConnectivityProvider } from "./context/ConnectivityContext";
import { PushProvider } from "./context/PushContext";
import { SessionProvider } from "./context/SessionContext";
import RootNavigator from "./navigation/RootNavigator";
import MissingSettingsScreen from "./screens/entry/MissingSettingsScreen";

function App({ adapters, missingSettings = [] }) {
  const [fontsLoaded, fontError] = useFonts({
    Jost_500Medium,
    Jost_700Bold,
    ...Ionicons.font,
  });
  if (!fontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ErrorBoundary>
          {missingSettings.length > 0 ? (
            <MissingSettingsScreen names={missingSettings} />
          ) : (
            <AdaptersProvider adapters={adapters}>
              <ConnectivityProvider>
                <SessionProvider>
                  <PushProvider>
                    <RootNavigator />
                    <StoredAccessCleanup />
                  </PushProvider>
                </SessionProvider>
              </ConnectivityProvider>
            </AdaptersProvider>
          )}
        </ErrorBoundary>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export default App;
