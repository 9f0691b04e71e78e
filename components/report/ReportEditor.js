import { useRef, useState } from "react";
import { FormProvider } from "react-hook-form";
import {
  formatList,
  readReportForm,
  REPORT_BASES,
  reportFormSchema,
  SYSTEMS,
} from "@gablemark/domain";
import useDebouncedWatch from "../../hooks/useDebouncedWatch";
import { useDraftForm } from "../../hooks/useDraft";
import useToday from "../../hooks/useToday";
import { optionsOf } from "../../utils/deals";
import Card from "../common/Card";
import PillButton from "../common/PillButton";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import ChoiceField from "../fields/ChoiceField";
import DayField from "../fields/DayField";
import MoneyField from "../fields/MoneyField";
import TextField from "../fields/TextField";
import DraftStatus from "../layout/DraftStatus";
import Screen from "../layout/Screen";
import SendFooter from "../layout/SendFooter";
import Sheet from "../modals/Sheet";
import ReportBody from "./ReportBody";
import ReportProgress from "./ReportProgress";
import SystemRow from "./SystemRow";
import SystemSheet from "./SystemSheet";

const OVERVIEW_NAMES = {
  summary: "the summary",
  asIsValue: "the as-is value",
  assessedArv: "the after-repair value",
  basis: "what it rests on",
  assessedOn: "its date",
};

function describeMissing(values) {
  const names = readReportForm(values).problems.map(({ system, field }) =>
    system ? SYSTEMS[system].noun : OVERVIEW_NAMES[field],
  );
  return names.length > 0
    ? `The report still needs: ${formatList([...new Set(names)])}.`
    : null;
}

function PublishFooter({ insists, ...footer }) {
  const missing = useDebouncedWatch(describeMissing);
  return <SendFooter error={insists ? missing : null} {...footer} />;
}

/** The Damage Report form, saved as `part` of a draft. `deal` is the submission's content. */
function ReportEditor({
  deal,
  standard,
  draft,
  part,
  initial,
  publish,
  onPublish,
  onReject,
  notice,
}) {
  const today = useToday();
  const form = useDraftForm(draft, part, { schema: reportFormSchema, initial });
  const scroller = useRef(null);
  const [opened, setOpened] = useState(null);
  const [preview, setPreview] = useState(null);
  const insists = form.formState.isSubmitted;

  function jumpToMissing() {
    const values = form.getValues();
    const [{ system }] = readReportForm(values).problems;
    if (system) setOpened({ system, missing: describeMissing(values) });
    else scroller.current.scrollToEnd();
  }

  const submitReport = (onValid) =>
    form.handleSubmit((report) => onValid(report), jumpToMissing)();

  return (
    <FormProvider {...form}>
      <Screen
        lead
        title={`Report on ${deal.address}`}
        subtitle={<DraftStatus id={draft.id} />}
        scrollRef={scroller}
        notice={notice}
        footer={
          <PublishFooter
            {...publish}
            insists={insists}
            onPress={() => submitReport(onPublish)}
          >
            <PillButton
              label="Preview"
              kind="onInk"
              onPress={() => submitReport(setPreview)}
            />
          </PublishFooter>
        }
      >
        <ReportProgress deal={deal} standard={standard} onReject={onReject} />
        <Section title="Systems">
          <RowGroup>
            {Object.keys(SYSTEMS).map((system) => (
              <SystemRow
                key={system}
                system={system}
                insists={insists}
                onOpen={() => setOpened({ system })}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title="Summary and values">
          <Card>
            <TextField name="summary" label="Summary" multiline tall />
            <MoneyField name="asIsValue" label="As-is value" />
            <MoneyField name="assessedArv" label="After-repair value" />
            <ChoiceField
              name="basis"
              label="The report rests on"
              options={optionsOf(REPORT_BASES)}
            />
            <DayField name="assessedOn" label="Assessed on" to={today} />
          </Card>
        </Section>

        {opened && (
          <SystemSheet
            {...opened}
            deal={deal}
            draft={draft}
            onOpenSystem={(system) => setOpened({ system })}
            onClose={() => setOpened(null)}
          />
        )}
        {preview && (
          <Sheet title="As buyers will see it" onClose={() => setPreview(null)}>
            <ReportBody report={preview} />
          </Sheet>
        )}
      </Screen>
    </FormProvider>
  );
}

export default ReportEditor;
