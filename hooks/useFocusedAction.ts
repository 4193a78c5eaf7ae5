import { useNavigation } from '@react-navigation/native';

/**
 * Returns `action` guarded against a call while its screen is not focused. The second tap of a
 * double tap arrives after the first has navigated.
 */
export function useFocusedAction(action: () => void): () => void {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) action();
  };
}
