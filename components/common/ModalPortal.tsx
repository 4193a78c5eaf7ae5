import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { ColorsContext, useColors } from '@/components/theme';

const SetModalCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/**
 * Hides `children` from screen readers while a `ModalPortal` is mounted. The platforms do not:
 * Android has no modal flag, and the iOS flag hides only siblings, of which a portal has none.
 */
export function ModalBackground({ children }: PropsWithChildren): ReactNode {
  const [modalCount, setModalCount] = useState(0);
  const isCovered = modalCount > 0;

  return (
    <SetModalCountContext value={setModalCount}>
      <View
        // Otherwise the native view is flattened while uncovered, and each change moves its children.
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.background}
      >
        {children}
      </View>
    </SetModalCountContext>
  );
}

/** Renders above the `ModalBackground`, in the colours of its own screen. Scan is always dark. */
export function ModalPortal({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const setModalCount = use(SetModalCountContext);

  // A layout effect ends when its screen is frozen, as the portal does.
  useLayoutEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);

  return (
    <Portal>
      <ColorsContext value={colors}>{children}</ColorsContext>
    </Portal>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
