import { ListRow } from "../../components/list/ListRow.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";

const BENEFITS = [
  { key: "data", icon: "cloud-sync-outline" },
  { key: "alerts", icon: "bell-ring-outline" },
  { key: "copy", icon: "shield-check-outline" },
];

export function BenefitList() {
  const { t } = useLocalization();
  return (
    <ListSection>
      {BENEFITS.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`household.benefits.${key}.title`)}
          subtitle={t(`household.benefits.${key}.message`)}
        />
      ))}
    </ListSection>
  );
}
