import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import Icon from "../../components/common/Icon";
import Intro from "../../components/common/Intro";
import PillButton from "../../components/common/PillButton";
import { Column, Row } from "../../components/common/Stack";
import Tappable from "../../components/common/Tappable";
import Footer from "../../components/layout/Footer";
import Screen from "../../components/layout/Screen";
import StepLine from "../../components/layout/StepLine";
import { useSession } from "../../context/SessionContext";
import theme from "../../styles/theme";

const CHOICES = [
  {
    role: "wholesaler",
    icon: "home-outline",
    title: "Wholesaler",
    text: "I have houses under contract. Within 24 hours, each is listed or I’m told exactly what would make it sell.",
  },
  {
    role: "buyer",
    icon: "key-outline",
    title: "Buyer",
    text: "I buy to flip or rent. Once pre-qualified, I see vetted deals, read their Damage Reports and book showings.",
  },
];

function RoleChoiceScreen({ navigation }) {
  const { email, storage, eraseAndSignOut } = useSession();
  const [chosen, setChosen] = useState(null);

  useEffect(() => {
    storage
      .read("joining/role")
      .then((role) => setChosen((current) => current ?? role));
  }, [storage]);

  function handleChoose(role) {
    setChosen(role);
    storage.write("joining/role", role);
  }

  return (
    <Screen
      title="Join Gablemark"
      subtitle={email}
      onBack={eraseAndSignOut}
      banner={<StepLine step={1} of={2} />}
      footer={
        <Footer>
          <PillButton
            label="Continue"
            grow
            disabled={!chosen}
            onPress={() =>
              navigation.navigate("ContactDetails", { role: chosen })
            }
          />
        </Footer>
      }
    >
      <Intro
        title="Which are you?"
        text="An account has one role, and it can’t be changed later."
      />
      <Column role="radiogroup" aria-label="Your role">
        {CHOICES.map(({ role, icon, title, text }) => (
          <Tappable
            key={role}
            role="radio"
            aria-checked={role === chosen}
            onPress={() => handleChoose(role)}
          >
            <Card
              gap="sm"
              style={[styles.choice, role === chosen && styles.chosen]}
            >
              <Row gap="md">
                <Icon name={icon} size="iconLarge" />
                <AppText variant="figure" grow>
                  {title}
                </AppText>
                <Icon
                  name={
                    role === chosen ? "checkmark-circle" : "ellipse-outline"
                  }
                  color={role === chosen ? "action" : "muted"}
                  size="iconButton"
                />
              </Row>
              <AppText>{text}</AppText>
            </Card>
          </Tappable>
        ))}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  choice: { borderWidth: theme.space.hair, borderColor: theme.color.card },
  chosen: {
    borderColor: theme.color.action,
    backgroundColor: theme.color.actionWash,
  },
});

export default RoleChoiceScreen;
