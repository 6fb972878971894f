import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useLocalization } from "../../contexts/LocalizationContext.jsx";
import { useColors } from "../../hooks/useColors.js";
import { AppText } from "../common/AppText.jsx";
import { Icon } from "../common/Icon.jsx";

function DeleteAction() {
  const { t } = useLocalization();
  return (
    <View aria-hidden style={[styles.action, { backgroundColor: useColors().error }]}>
      <Icon name="trash-can-outline" color="onError" />
      <AppText variant="small" color="onError">
        {t("common.delete")}
      </AppText>
    </View>
  );
}

const renderDeleteAction = () => <DeleteAction />;

/** Calls `onDelete` when `children` is swiped left, and slides back once it has resolved. */
export function SwipeToDelete({ onDelete, children }) {
  const swipeableRef = useRef(null);

  async function requestDelete() {
    await onDelete();
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpen={requestDelete}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: 96, alignItems: "center", justifyContent: "center" },
});
