import { useNavigation } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useAppStore } from '@/hooks/useStore';
import type { AppStore } from '@/redux/types';
import type { Navigation } from '@/types/navigation';

/**
 * Withholds store notifications from a covered screen until it is about to show again.
 * `freezeOnBlur` is not enough: it never freezes the screen directly below the top one.
 */
export function ScreenStoreProvider({ children }: PropsWithChildren): ReactNode {
  const store = useAppStore();
  const navigation = useNavigation<Navigation>();

  const screenStore = useMemo(
    (): AppStore => ({
      ...store,
      subscribe(listener) {
        const unsubscribeFunctions = [
          store.subscribe(() => navigation.isFocused() && listener()),
          navigation.addListener('focus', listener),
          // The back gesture reveals the screen before it has the focus.
          navigation.addListener('transitionStart', listener),
        ];
        return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      },
    }),
    [store, navigation],
  );

  return <Provider store={screenStore}>{children}</Provider>;
}
