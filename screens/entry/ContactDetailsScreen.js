import { useEffect } from "react";
import { FormProvider } from "react-hook-form";
import { contactSchema } from "@gablemark/domain";
import ContactFields from "../../components/account/ContactFields";
import LegalLinks from "../../components/account/LegalLinks";
import Card from "../../components/common/Card";
import Intro from "../../components/common/Intro";
import Screen from "../../components/layout/Screen";
import SendFooter from "../../components/layout/SendFooter";
import StepLine from "../../components/layout/StepLine";
import { useSession } from "../../context/SessionContext";
import { useRegister } from "../../hooks/useProfile";
import useSchemaForm from "../../hooks/useSchemaForm";

function ContactDetailsScreen({ route }) {
  const { role } = route.params;
  const { email, storage } = useSession();
  const form = useSchemaForm(contactSchema, { name: "", phone: "" });
  const register = useRegister();

  useEffect(() => {
    storage.read("joining/contact").then((saved) => saved && form.reset(saved));
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => storage.write("joining/contact", values),
    });
  }, [form, storage]);

  return (
    <Screen
      title={`Join as a ${role === "buyer" ? "buyer" : "wholesaler"}`}
      subtitle={email}
      banner={<StepLine step={2} of={2} />}
      footer={
        <SendFooter
          task={register}
          label="Create my account"
          caption="By joining, you agree to the terms and privacy policy."
          onPress={form.handleSubmit((contact) =>
            register.run({ ...contact, role }),
          )}
        />
      }
    >
      <Intro
        title="How do we reach you?"
        text="Only our reviewers see these, and only to talk about your deals or showings."
      />
      <Card gap="lg">
        <FormProvider {...form}>
          <ContactFields />
        </FormProvider>
      </Card>
      <LegalLinks />
    </Screen>
  );
}

export default ContactDetailsScreen;
