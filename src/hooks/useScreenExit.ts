import { StackActions, useNavigation, type StackActionType } from '@react-navigation/native';
import { useMemo } from 'react';

/**
 * Leaves the calling screen after asynchronous work. `goBack` and `replace` act on the top screen,
 * which by then can be another one, such as the screen of a tapped notification.
 */
export function useScreenExit() {
  const navigation = useNavigation();
  return useMemo(() => {
    // With `target`, the stack applies the action to the screen that dispatches it.
    const dispatch = (action: StackActionType) =>
      navigation.dispatch({ ...action, target: navigation.getState()?.key });
    return {
      closeScreen: () => dispatch(StackActions.pop()),
      replaceScreen: (name: string, params: object) => dispatch(StackActions.replace(name, params)),
    };
  }, [navigation]);
}
