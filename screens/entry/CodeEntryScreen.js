import { useState } from "react";
import { CODE_LENGTH, CODE_RESEND_SECONDS } from "@gablemark/domain";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import Notice from "../../components/common/Notice";
import { Column } from "../../components/common/Stack";
import TextButton from "../../components/common/TextButton";
import CodeBoxes from "../../components/fields/CodeBoxes";
import Screen from "../../components/layout/Screen";
import SendButton from "../../components/modals/SendButton";
import useNow from "../../hooks/useNow";
import useSignIn from "../../hooks/useSignIn";
import useTask from "../../hooks/useTask";
import { announce } from "../../utils/announce";

const SECOND = 1000;
const INVALID_CODE_REASONS = ["code_wrong", "code_expired"];

function CodeEntryScreen({ route }) {
  const { email, wasSent } = route.params;
  const { requestCode, signInWithCode } = useSignIn();
  const now = useNow(SECOND);
  const [sentAt, setSentAt] = useState(wasSent ? now : null);
  const [code, setCode] = useState("");
  const waitSeconds = sentAt
    ? CODE_RESEND_SECONDS - Math.round((now - sentAt) / SECOND)
    : 0;

  const verify = useTask(async (enteredCode) => {
    try {
      await signInWithCode(email, enteredCode);
    } catch (error) {
      if (INVALID_CODE_REASONS.includes(error.details?.reason)) setCode("");
      throw error;
    }
  }, "signIn");

  const resend = useTask(async () => {
    await requestCode(email);
    setSentAt(now);
    verify.clearError();
    announce("We sent a new code.");
  }, "resendCode");

  function handleChange(enteredCode) {
    setCode(enteredCode);
    verify.clearError();
    if (enteredCode.length === CODE_LENGTH) verify.run(enteredCode);
  }

  return (
    <Screen lead title="Sign in or join">
      <Card gap="lg">
        <Column gap="xs">
          <AppText variant="headline">
            {sentAt ? "Check your email" : "Enter your code"}
          </AppText>
          <AppText>
            {sentAt
              ? "Enter the code we sent to "
              : "Use the newest code you received at "}
            <AppText variant="label">{email}</AppText>.
          </AppText>
        </Column>
        <CodeBoxes
          value={code}
          invalid={INVALID_CODE_REASONS.includes(verify.error?.reason)}
          onChange={handleChange}
        />
        <Notice tone="danger" text={resend.error?.message} />
        <SendButton
          task={verify}
          label="Continue"
          disabled={code.length < CODE_LENGTH}
          onPress={() => verify.run(code)}
        />
        <TextButton
          centered
          label={
            waitSeconds > 0
              ? `Send a new code in ${waitSeconds} s`
              : "Send a new code"
          }
          disabled={waitSeconds > 0 || resend.busy}
          onPress={resend.run}
        />
      </Card>
      <Notice
        icon="mail-outline"
        text="No email? Look in your spam folder, or go back and check the address."
      />
    </Screen>
  );
}

export default CodeEntryScreen;
