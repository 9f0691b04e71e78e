import { useState } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import theme from "../../../styles/theme";
import DevPanel from "./DevPanel";

const { color, space, radius, size } = theme;

/** The dev panel at phone width, behind a handle that fits in the page's margin. */
function PanelDrawer({ session }) {
  const [isOpen, setOpen] = useState(false);
  const handleClose = () => setOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Open demo accounts and mail"
        onPress={() => setOpen(true)}
        style={styles.handle}
      >
        <View style={styles.tab}>
          <View style={styles.grip} />
        </View>
      </Pressable>
      <Modal
        transparent
        visible={isOpen}
        animationType="fade"
        onRequestClose={handleClose}
      >
        <SafeAreaProvider style={styles.scrim}>
          <Pressable
            role="button"
            aria-label="Close demo accounts and mail"
            onPress={handleClose}
            style={styles.outside}
          />
          <SafeAreaView style={styles.drawer}>
            <DevPanel session={session} onSignedIn={handleClose} />
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    top: "42%",
    right: 0,
    width: space.lg,
    alignItems: "flex-end",
    paddingVertical: space.lg,
  },
  tab: {
    paddingVertical: space.lg,
    paddingHorizontal: space.xs,
    borderTopLeftRadius: radius.field,
    borderBottomLeftRadius: radius.field,
    backgroundColor: color.attention,
  },
  grip: {
    width: space.hair,
    height: space.xl,
    borderRadius: radius.pill,
    backgroundColor: color.ink,
  },
  scrim: { flexDirection: "row", backgroundColor: color.scrim },
  outside: { flex: 1, minWidth: size.target },
  drawer: { width: 348, flexShrink: 1, backgroundColor: color.ink },
});

export default PanelDrawer;
