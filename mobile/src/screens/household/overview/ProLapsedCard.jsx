import { StyleSheet, View } from "react-native";
import { AppText, Caption } from "../../../components/common/AppText.jsx";
import { Card } from "../../../components/common/Card.jsx";
import { IconTile } from "../../../components/common/IconTile.jsx";
import { spacing } from "../../../constants/theme/index.js";
import { useLocalization } from "../../../contexts/LocalizationContext.jsx";
import { ProLapsedButton } from "./ProLapsedButton.jsx";

export function ProLapsedCard({ isOwner }) {
  const { t } = useLocalization();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="pause-circle-outline" tone="warning" />
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {t("household.proLapsed.title")}
        </AppText>
      </View>
      <Caption variant="body">{t(`household.proLapsed.${isOwner ? "owner" : "member"}`)}</Caption>
      <ProLapsedButton isOwner={isOwner} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
