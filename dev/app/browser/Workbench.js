import { Jost_500Medium } from "@expo-google-fonts/jost/500Medium";
import { Jost_700Bold } from "@expo-google-fonts/jost/700Bold";
import { useFonts } from "expo-font";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import theme from "../../../styles/theme";
import DevPanel from "../panel/DevPanel";

const { color, space, radius, shadow } = theme;

const PHONE = { width: 390, height: 844 };
const BEZEL = 6;
const FRAME_STYLE = { flex: 1, width: PHONE.width, border: 0 };

/** The app beside the dev panel. A frame gives its sheets a phone's width too. */
function Workbench() {
  const [address] = useState(location.href);
  const [session, setSession] = useState(null);
  const [hasFonts] = useFonts({ Jost_500Medium, Jost_700Bold });
  const frameRef = useRef(null);

  useEffect(() => {
    const frame = frameRef.current;
    const handleSession = ({ detail }) => setSession(detail);
    frame.addEventListener("session", handleSession);
    return () => frame.removeEventListener("session", handleSession);
  }, []);

  return (
    <View style={styles.desk}>
      <View style={[styles.column, styles.phone]}>
        <iframe
          ref={frameRef}
          title="Gablemark"
          src={address}
          style={FRAME_STYLE}
        />
      </View>
      <View style={[styles.column, styles.panel]}>
        {session && hasFonts && <DevPanel session={session} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxl,
    padding: space.lg,
    backgroundColor: color.actionWash,
  },
  column: {
    height: "100%",
    maxHeight: PHONE.height + 2 * BEZEL,
    overflow: "hidden",
    backgroundColor: color.page,
  },
  phone: {
    borderWidth: BEZEL,
    borderColor: color.inkRaised,
    borderRadius: space.xl + BEZEL,
    boxShadow: shadow.floating,
  },
  panel: { width: 348, borderRadius: radius.card, boxShadow: shadow.card },
});

export default Workbench;
