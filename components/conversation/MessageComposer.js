import { useRef, useState } from "react";
import {
  FormProvider,
  useController,
  useFormContext,
  useWatch,
} from "react-hook-form";
import { ScrollView, StyleSheet, View } from "react-native";
import { describeMessageFiles, expectsReplyByDefault } from "@gablemark/domain";
import { useConnectivity } from "../../context/ConnectivityContext";
import { useSession } from "../../context/SessionContext";
import { useMessageDraft } from "../../hooks/useMessageDraft";
import theme from "../../styles/theme";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import PillButton from "../common/PillButton";
import { Column, Row } from "../common/Stack";
import TextButton from "../common/TextButton";
import Toggle from "../common/Toggle";
import InputBox from "../fields/InputBox";
import Footer from "../layout/Footer";
import AttachmentSheet from "./AttachmentSheet";

const NEEDS_ANSWER = "I need an answer";

/** Grows with its text up to about four lines, then scrolls. */
function MessageInput({ readOnly }) {
  const { value, onChange } = useController({ name: "text" }).field;
  const scrollRef = useRef(null);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="always"
      style={styles.input}
      onContentSizeChange={() =>
        scrollRef.current.scrollToEnd({ animated: false })
      }
    >
      <InputBox
        label="Message"
        placeholder="Message"
        multiline
        readOnly={readOnly}
        value={value}
        onChangeText={onChange}
      />
    </ScrollView>
  );
}

/** What goes with the text: its topic, its files, and for a reviewer whether it is a question. */
function MessageOptions({ conversation, onOpenFiles }) {
  const { setValue } = useFormContext();
  const isReviewer = useSession().profile.role === "reviewer";
  const [topic, photoKeys, documents, expectsReply] = useWatch({
    name: ["topic", "photoKeys", "documents", "expectsReply"],
  });
  const fileSummary = describeMessageFiles({ photoKeys, documents });

  return (
    <>
      {Boolean(topic) && (
        <Row style={styles.option}>
          <AppText variant="tag" color="card" numberOfLines={2} grow>
            {`About: ${topic}`}
          </AppText>
          <IconButton
            icon="close"
            label="Remove the topic"
            color="onInk"
            onPress={() => setValue("topic", null)}
          />
        </Row>
      )}
      {Boolean(fileSummary) && (
        <TextButton
          icon="attach"
          label={`${fileSummary} attached`}
          color="card"
          onPress={onOpenFiles}
        />
      )}
      {isReviewer && (
        <Row style={styles.option}>
          <AppText variant="caption" color="onInk" grow>
            {NEEDS_ANSWER}
          </AppText>
          <Toggle
            label={NEEDS_ANSWER}
            value={
              expectsReply ?? expectsReplyByDefault(conversation, { topic })
            }
            onChange={(value) => setValue("expectsReply", value)}
          />
        </Row>
      )}
    </>
  );
}

/** The footer in which one message is written. Mount it again after `onSent`. */
function MessageComposer({ conversation, ...draftOptions }) {
  const { draft, form, task, sendMessage } = useMessageDraft(draftOptions);
  const { isOnline } = useConnectivity();
  const [showsFiles, setShowsFiles] = useState(false);
  const [validationError] = Object.values(form.formState.errors);
  const openFiles = () => setShowsFiles(true);

  return (
    <FormProvider {...form}>
      <Footer
        error={validationError?.message ?? task.error?.message}
        caption={!isOnline && "You’re offline. Your message is saved here."}
      >
        <Column grow>
          <MessageOptions conversation={conversation} onOpenFiles={openFiles} />
          <Row align="flex-end">
            <View style={styles.attach}>
              <IconButton
                icon="attach"
                label="Attach photos or documents"
                color="card"
                disabled={task.busy}
                onPress={openFiles}
              />
            </View>
            <MessageInput readOnly={task.busy} />
            <PillButton
              label="Send"
              busy={task.busy}
              disabled={!isOnline}
              onPress={sendMessage}
            />
          </Row>
        </Column>
      </Footer>
      {showsFiles && (
        <AttachmentSheet draft={draft} onClose={() => setShowsFiles(false)} />
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, maxHeight: theme.size.textArea },
  option: { marginVertical: -theme.space.sm },
  attach: {
    marginLeft: -theme.space.md,
    marginRight: -theme.space.sm,
    marginBottom: theme.space.hair,
  },
});

export default MessageComposer;
