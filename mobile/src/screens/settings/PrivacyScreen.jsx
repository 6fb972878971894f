import { StackScreen } from "../../components/layout/StackScreen.jsx";
import { ListRow } from "../../components/list/ListRow.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useServices } from "../../contexts/RuntimeContext.jsx";

const STATEMENTS = [
  { key: "device", icon: "cellphone-lock" },
  { key: "tracking", icon: "eye-off-outline" },
  { key: "backup", icon: "cloud-lock-outline" },
  { key: "household", icon: "account-group-outline" },
];

export function PrivacyScreen() {
  const { t } = useLocalization();
  const { appInfo, links } = useServices();

  return (
    <StackScreen>
      <ListSection title={t("settings.Privacy.dataSection")}>
        {STATEMENTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            accessible
            icon={icon}
            title={t(`settings.Privacy.${key}.title`)}
            subtitle={t(`settings.Privacy.${key}.message`)}
          />
        ))}
      </ListSection>
      <ListSection title={t("settings.Privacy.aboutSection")}>
        <ListRow
          role="link"
          icon="shield-check-outline"
          title={t("settings.Privacy.policy")}
          onPress={() => links.openUrl(appInfo.privacyUrl)}
        />
        <ListRow
          role="link"
          icon="file-document-outline"
          title={t("settings.Privacy.terms")}
          onPress={() => links.openUrl(appInfo.termsUrl)}
        />
        <ListRow
          accessible
          icon="information-outline"
          title={t("settings.Privacy.version")}
          value={appInfo.version}
        />
      </ListSection>
    </StackScreen>
  );
}
