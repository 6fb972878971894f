import { excludeDeleted } from "@hopperwise/core";
import { useNavigation } from "@react-navigation/native";
import { Badge } from "../../components/common/Badge.jsx";
import { createAlertTimeDate } from "../../components/input/AlertTimeRow.jsx";
import { ListRow } from "../../components/list/ListRow.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { useFuelFormat } from "../../contexts/FuelFormatContext.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useAlertStore } from "../../hooks/store/useAlertStore.js";
import { useCanEditSharedData } from "../../hooks/store/useCanEditSharedData.js";
import { useRecordStore, useSettings } from "../../hooks/store/useRecordStore.js";

/** A row that opens `routeName`, titled `settings.<routeName>.title`. */
function SettingsRow({ routeName, isOwnerOnly, ...rowProps }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isEnabled = useCanEditSharedData() || !isOwnerOnly;
  return (
    <ListRow
      title={t(`settings.${routeName}.title`)}
      onPress={isEnabled ? () => navigation.navigate(routeName) : undefined}
      {...rowProps}
    />
  );
}

export function HouseholdSection() {
  const { t } = useLocalization();
  const householdLink = useRecordStore((state) => state.householdLink);
  const subtitle =
    householdLink?.status === "active"
      ? t("settings.Household.memberCount", { count: householdLink.members.length })
      : t("settings.Household.subtitle");
  return (
    <ListSection>
      <SettingsRow
        routeName="Household"
        icon="account-group-outline"
        subtitle={subtitle}
        trailing={<Badge label={t("settings.Household.pro")} />}
      />
    </ListSection>
  );
}

export function BoilerSection() {
  const { t, formatNumber, formatMonth } = useLocalization();
  const { formatWeight } = useFuelFormat();
  const settings = useSettings();
  const suppliers = useRecordStore((state) => state.dataset.suppliers);
  const canEdit = useCanEditSharedData();

  return (
    <ListSection title={t("settings.boilerSection")} footnote={!canEdit && t("settings.ownerOnly")}>
      <SettingsRow isOwnerOnly routeName="Units" icon="scale-balance" value={settings.unit} />
      <SettingsRow
        isOwnerOnly
        routeName="BagSize"
        icon="sack-outline"
        value={formatWeight(settings.bagSize)}
      />
      <SettingsRow
        isOwnerOnly
        routeName="Capacity"
        icon="filter-outline"
        value={formatWeight(settings.hopperCapacity)}
      />
      <SettingsRow
        isOwnerOnly
        routeName="StartingInventory"
        icon="warehouse"
        value={formatWeight(settings.startingInventoryKg)}
      />
      <SettingsRow
        isOwnerOnly
        routeName="SeasonStart"
        icon="calendar-start-outline"
        value={formatMonth(settings.seasonStartMonth)}
      />
      <SettingsRow
        routeName="Suppliers"
        icon="store-outline"
        value={formatNumber(excludeDeleted(suppliers).length)}
      />
    </ListSection>
  );
}

export function AlertsSection() {
  const { t, formatTime } = useLocalization();
  const settings = useSettings();
  const permission = useAlertStore((state) => state.permission);

  return (
    <ListSection title={t("settings.alertsSection")}>
      <SettingsRow
        routeName="Notifications"
        icon="bell-outline"
        value={permission && t(`settings.Notifications.${permission}.status`)}
      />
      <SettingsRow
        isOwnerOnly
        routeName="AlertTime"
        icon="clock-outline"
        value={formatTime(createAlertTimeDate(settings))}
      />
      <SettingsRow routeName="Thresholds" icon="tune" />
    </ListSection>
  );
}

export function AppSection() {
  const { t } = useLocalization();
  const { appearance, language } = useRecordStore((state) => state.preferences);

  return (
    <ListSection title={t("settings.appSection")}>
      <SettingsRow
        routeName="Appearance"
        icon="theme-light-dark"
        value={t(`settings.Appearance.options.${appearance}`)}
      />
      <SettingsRow
        routeName="Language"
        icon="translate"
        value={t(`settings.Language.options.${language}`)}
      />
      <SettingsRow routeName="Privacy" icon="shield-check-outline" />
    </ListSection>
  );
}
