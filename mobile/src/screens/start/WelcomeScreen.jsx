import { StyleSheet, View } from "react-native";
import { AppButton } from "../../components/button/AppButton.jsx";
import { AppText } from "../../components/common/AppText.jsx";
import { HopperGauge } from "../../components/gauge/HopperGauge.jsx";
import { StackScreen } from "../../components/layout/StackScreen.jsx";
import { ListRow } from "../../components/list/ListRow.jsx";
import { ListSection } from "../../components/list/ListSection.jsx";
import { spacing } from "../../constants/theme/index.js";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useTextLayout } from "../../hooks/useTextLayout.js";

const BENEFITS = [
  { key: "daysLeft", icon: "calendar-clock-outline" },
  { key: "alerts", icon: "bell-ring-outline" },
  { key: "privacy", icon: "shield-check-outline" },
];

export function WelcomeScreen({ navigation }) {
  const { t } = useLocalization();
  const { isNarrow } = useTextLayout();

  const footer = (
    <View style={styles.actions}>
      <AppButton label={t("welcome.start")} onPress={() => navigation.navigate("Setup")} />
      <AppButton
        variant="tonal"
        label={t("welcome.join")}
        onPress={() => navigation.navigate("Household")}
      />
      <AppButton
        variant="text"
        label={t("welcome.restore")}
        onPress={() => navigation.navigate("Restore")}
      />
    </View>
  );

  return (
    <StackScreen footer={footer}>
      <View style={styles.introduction}>
        <HopperGauge percent={70} width={isNarrow ? 72 : 124} />
        <AppText role="heading" variant="screenTitle" style={styles.title}>
          {t("welcome.title")}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {t("welcome.tagline")}
        </AppText>
      </View>
      <ListSection>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`welcome.${key}.title`)}
            subtitle={t(`welcome.${key}.message`)}
          />
        ))}
      </ListSection>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.lg,
  },
  title: { marginTop: spacing.lg, marginBottom: spacing.xs },
  actions: { gap: spacing.sm },
});
