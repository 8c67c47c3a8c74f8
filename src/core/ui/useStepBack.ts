import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** The header's button and Android's back button. `navigation.pop` and `replace` pass through. */
const BACK_ACTION_TYPE = 'GO_BACK';

/** While `onStepBack` is defined, going back calls it instead of leaving the route. */
export function useStepBack(onStepBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  usePreventRemove(onStepBack !== undefined, ({ data: { action } }) => {
    if (action.type === BACK_ACTION_TYPE) onStepBack?.();
    else navigation.dispatch(action);
  });
}
