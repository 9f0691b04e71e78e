import { useRef, useState } from "react";
import { FormProvider } from "react-hook-form";
import {
  readReportForm,
  REPORT_BASES,
  reportFormSchema,
} from "@gablemark/domain";
import useDebouncedWatch from "../../hooks/useDebouncedWatch";
import { useDraftForm } from "../../hooks/useDraft";
import useToday from "../../hooks/useToday";
import { useDraftUploads } from "../../hooks/useUploads";
import { optionsOf } from "../../utils/deals";
import Card from "../common/Card";
import PillButton from "../common/PillButton";
import Section from "../common/Section";
import ChoiceField from "../fields/ChoiceField";
import DayField from "../fields/DayField";
import MoneyField from "../fields/MoneyField";
import DraftStatus from "../layout/DraftStatus";
import Screen from "../layout/Screen";
import SendFooter from "../layout/SendFooter";
import Sheet from "../modals/Sheet";
import PublishSheet from "./PublishSheet";
import ReportBody from "./ReportBody";
import { describeReportErrors } from "./reportMessages";
import ReportProgress, { PriceWarning } from "./ReportProgress";
import SummaryField from "./SummaryField";
import SystemSheet from "./SystemSheet";
import SystemsSection from "./SystemsSection";

function PublishFooter({ showErrors, ...footer }) {
  const error = useDebouncedWatch(describeReportErrors);
  return <SendFooter error={showErrors ? error : null} {...footer} />;
}

/**
 * The Damage Report form, saved as `part` of a draft. `deal` is the submission's
 * content with its time zone. `publish` holds the footer button's props and `confirmation` the
 * PublishSheet's. `publishedForm` is the report that it replaces.
 * `children` go under the totals, inside the form.
 */
function ReportEditor({
  deal,
  reviewPolicy,
  draft,
  part,
  initial,
  publishedForm,
  publish,
  confirmation,
  onPublish,
  onReject,
  notice,
  children,
}) {
  const today = useToday();
  const form = useDraftForm(draft, part, { schema: reportFormSchema, initial });
  const { failedKeys } = useDraftUploads(draft.id);
  const scrollRef = useRef(null);
  const [systemSheet, setSystemSheet] = useState(null);
  const [previewedReport, setPreviewedReport] = useState(null);
  const [reportToConfirm, setReportToConfirm] = useState(null);
  const showErrors = form.formState.isSubmitted;
  const openSystem = (system) => setSystemSheet({ system });

  function showFirstError() {
    const values = form.getValues();
    const [{ system }] = readReportForm(values).errors;
    if (system) setSystemSheet({ system, error: describeReportErrors(values) });
    else scrollRef.current.scrollToEnd();
  }

  const submitReport = (onValid) =>
    form.handleSubmit((report) => onValid(report), showFirstError)();

  return (
    <FormProvider {...form}>
      <Screen
        lead
        title={`Report on ${deal.address}`}
        subtitle={<DraftStatus id={draft.id} />}
        scrollRef={scrollRef}
        notice={notice}
        footer={
          <PublishFooter
            {...publish}
            showErrors={showErrors}
            onPress={() => submitReport(setReportToConfirm)}
          >
            <PillButton
              label="Preview"
              kind="onInk"
              onPress={() => submitReport(setPreviewedReport)}
            />
          </PublishFooter>
        }
      >
        <ReportProgress deal={deal} reviewPolicy={reviewPolicy} />
        {children}
        <SystemsSection
          sqft={deal.sqft}
          showErrors={showErrors}
          failedKeys={failedKeys}
          onOpenSystem={openSystem}
        />
        <Section title="Summary and values">
          <Card>
            <SummaryField />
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
        <PriceWarning
          deal={deal}
          reviewPolicy={reviewPolicy}
          onReject={onReject}
        />

        {systemSheet && (
          <SystemSheet
            {...systemSheet}
            deal={deal}
            draft={draft}
            onOpenSystem={openSystem}
            onClose={() => setSystemSheet(null)}
          />
        )}
        {previewedReport && (
          <Sheet
            title="As buyers will see it"
            onClose={() => setPreviewedReport(null)}
          >
            <ReportBody report={previewedReport} />
          </Sheet>
        )}
        {reportToConfirm && !publish.disabled && (
          <PublishSheet
            {...confirmation}
            report={reportToConfirm}
            publishedForm={publishedForm}
            deal={deal}
            reviewPolicy={reviewPolicy}
            failedKeys={failedKeys}
            task={publish.task}
            onConfirm={() => onPublish(reportToConfirm)}
            onClose={() => setReportToConfirm(null)}
          />
        )}
      </Screen>
    </FormProvider>
  );
}

export default ReportEditor;
