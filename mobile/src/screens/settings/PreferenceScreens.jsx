import { StackScreen } from "../../components/layout/StackScreen.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { OptionRow } from "../../components/list/OptionRow.jsx";
import { TRANSLATIONS } from "../../constants/locales/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useRecordActions } from "../../hooks/store/useRecordActions.js";
import { useRecordStore } from "../../hooks/store/useRecordStore.js";

const APPEARANCE_OPTIONS = [
  { value: "system", icon: "cellphone" },
  { value: "light", icon: "white-balance-sunny" },
  { value: "dark", icon: "weather-night" },
];

const LANGUAGE_OPTIONS = [
  { value: "system", icon: "cellphone" },
  ...Object.keys(TRANSLATIONS).map((value) => ({ value, icon: "translate" })),
];

/** Chooses one device preference, which applies at once. */
function PreferenceScreen({ preferenceName, textKey, options }) {
  const { t } = useLocalization();
  const { showSaveError } = useRecordActions();
  const selectedValue = useRecordStore((state) => state.preferences[preferenceName]);
  const savePreferences = useRecordStore((state) => state.savePreferences);

  return (
    <StackScreen>
      <ListSection footnote={t(`${textKey}.footnote`)}>
        {options.map(({ value, icon }) => (
          <OptionRow
            key={value}
            icon={icon}
            title={t(`${textKey}.options.${value}`)}
            isSelected={value === selectedValue}
            onPress={() => savePreferences({ [preferenceName]: value }).catch(showSaveError)}
          />
        ))}
      </ListSection>
    </StackScreen>
  );
}

export function AppearanceScreen() {
  return (
    <PreferenceScreen
      preferenceName="appearance"
      textKey="settings.Appearance"
      options={APPEARANCE_OPTIONS}
    />
  );
}

export function LanguageScreen() {
  return (
    <PreferenceScreen
      preferenceName="language"
      textKey="settings.Language"
      options={LANGUAGE_OPTIONS}
    />
  );
}
