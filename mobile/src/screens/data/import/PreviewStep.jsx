import { AppButton } from "../../../components/button/AppButton.jsx";
import { Banner } from "../../../components/common/Banner.jsx";
import { ErrorBanner } from "../../../components/common/ErrorBanner.jsx";
import { StatisticsCard } from "../../../components/common/StatisticsCard.jsx";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { formatPeriod } from "../formatPeriod.js";
import { FormatSection } from "./FormatSection.jsx";
import { ImportStep } from "./ImportStep.jsx";
import { NewRecordsSection } from "./NewRecordsSection.jsx";
import { RowErrorsSection } from "./RowErrors.jsx";
import { StorageSection } from "./StorageSection.jsx";

function PreviewActions({ flow }) {
  const { t } = useLocalization();
  const { newCount, error } = flow.plan;
  if (newCount > 0 && !error) {
    const label = t("import.preview.confirm", { count: newCount });
    return <AppButton label={label} onPress={flow.confirmImport} />;
  }
  return (
    <>
      <ErrorBanner message={error && t(`import.planErrors.${error.code}`)} />
      <AppButton
        variant="tonal"
        label={t("data.chooseAnotherFile")}
        onPress={() => flow.openStep("pick")}
      />
    </>
  );
}

function findNoticeName({ newCount, duplicateCount }, rejectedCount) {
  if (newCount > 0) return rejectedCount > 0 ? "someRejected" : null;
  return duplicateCount > 0 ? "allDuplicates" : "allRejected";
}

function PreviewNotice({ plan, rowErrors }) {
  const { t } = useLocalization();
  const rejectedCount = rowErrors.filter(({ isSkipped }) => !isSkipped).length;
  const name = findNoticeName(plan, rejectedCount);
  if (!name) return null;
  return (
    <Banner
      tone={name === "allDuplicates" ? "primary" : "warning"}
      title={t(`import.preview.${name}.title`, { count: rejectedCount })}
      message={t(`import.preview.${name}.message`)}
    />
  );
}

export function PreviewStep({ flow }) {
  const localization = useLocalization();
  const { t, formatNumber } = localization;
  const { plan } = flow;
  const { format, rowErrors } = flow.parseResult;
  const statistics = [
    { label: t("import.preview.new"), value: formatNumber(plan.newCount) },
    { label: t("import.preview.duplicates"), value: formatNumber(plan.duplicateCount) },
    { label: t("import.preview.leftOut"), value: formatNumber(rowErrors.length) },
  ];

  return (
    <ImportStep flow={flow} footer={<PreviewActions flow={flow} />}>
      <StatisticsCard statistics={statistics} footnote={formatPeriod(plan.summary, localization)} />
      <PreviewNotice plan={plan} rowErrors={rowErrors} />
      <FormatSection format={format} onChange={flow.overrideFormat} />
      {plan.newCount > 0 && (
        <>
          <NewRecordsSection plan={plan} />
          <StorageSection
            plan={plan}
            keepStorage={flow.keepStorage}
            onChange={flow.setKeepStorage}
          />
        </>
      )}
      <RowErrorsSection rowErrors={rowErrors} onShowAll={() => flow.openStep("rowErrors")} />
    </ImportStep>
  );
}
