import { Image } from "expo-image";
import { FormProvider } from "react-hook-form";
import { StyleSheet } from "react-native";
import { emailSchema } from "@gablemark/domain";
import welcome from "../../assets/welcome.jpg";
import LegalLinks from "../../components/account/LegalLinks";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import { Column } from "../../components/common/Stack";
import TextButton from "../../components/common/TextButton";
import TextField from "../../components/fields/TextField";
import BrandScreen from "../../components/layout/BrandScreen";
import { ScrollIntoView } from "../../components/layout/FormScrollView";
import SendButton from "../../components/modals/SendButton";
import useSchemaForm from "../../hooks/useSchemaForm";
import useSignIn from "../../hooks/useSignIn";
import useTask from "../../hooks/useTask";
import theme from "../../styles/theme";

function EmailEntryScreen({ navigation }) {
  const { requestCode } = useSignIn();
  const form = useSchemaForm(emailSchema, { email: "" });
  const openCodeEntry = (params) => navigation.navigate("CodeEntry", params);
  const request = useTask(async ({ email }) => {
    try {
      await requestCode(email);
      openCodeEntry({ email, wasSent: true });
    } catch (error) {
      // The code requested a moment ago can still be entered.
      if (error.details?.reason !== "code_too_soon") throw error;
      openCodeEntry({ email });
    }
  }, "requestCode");
  const handleHasCode = form.handleSubmit(openCodeEntry);
  const handleSend = form.handleSubmit(request.run);

  return (
    <BrandScreen>
      <Card flush>
        <Image source={welcome} accessibilityLabel="" style={styles.picture} />
        <Column gap="lg" style={styles.form}>
          <Column gap="none">
            <AppText variant="headline">Sign in or join</AppText>
            <AppText>We’ll email you a six-digit code.</AppText>
          </Column>
          <FormProvider {...form}>
            <ScrollIntoView>
              <TextField
                name="email"
                label="Email"
                placeholder="you@example.com"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="send"
                onSubmitEditing={() => handleSend()}
              />
            </ScrollIntoView>
          </FormProvider>
          <SendButton task={request} label="Send code" onPress={handleSend} />
          <TextButton centered label="I have a code" onPress={handleHasCode} />
        </Column>
      </Card>
      <LegalLinks />
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  picture: { width: "100%", aspectRatio: 2.1 },
  form: { padding: theme.space.xl },
});

export default EmailEntryScreen;
