import { useNavigation, usePreventRemove } from "@react-navigation/native";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/**
 * While `isEnabled`, the header's and Android's back buttons and the iOS gesture call `onBack` and
 * keep the screen open. Other navigation, such as a tapped notification, still closes it.
 */
export function useBackAction(isEnabled, onBack) {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack?.();
    else navigation.dispatch(action);
  });
}
