import { useNavigation } from '@react-navigation/native';

/** Goes back from this screen, and does nothing if the user has left it while an action was running. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => navigation.isFocused() && navigation.goBack();
}
