import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

/** Returns the function that remounts the other tabs, which drops their filters, position and cache. */
export function useResetOtherTabs(): () => void {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  return () => navigation.dispatch(CommonActions.reset({ index: 0, routes: [{ key, name }] }));
}
