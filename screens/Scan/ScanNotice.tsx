import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StateMessage } from '@/components/common/StateMessage';

import type { ScanMessage } from './scanMessages';
import { ScanTopBar, type ScanTopBarProps } from './ScanTopBar';

type ScanNoticeProps = PropsWithChildren<ScanTopBarProps & ScanMessage>;

/** A message in place of the camera, with the buttons in `children`. */
export function ScanNotice({ roomName, onCancel, ...messageProps }: ScanNoticeProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom;

  return (
    <>
      <ScanTopBar roomName={roomName} onCancel={onCancel} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <StateMessage tone="warning" {...messageProps} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
