import { useState, type ReactNode } from 'react';

import { ActionCard } from '@/components/cards/ActionCard';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { RoomTypeChips } from '@/components/fields/RoomTypeChips';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import type { AddRoomSheetProps } from '@/types/addRoom';
import type { RoomSource, RoomType } from '@/types/room';

import { Sheet } from './Sheet';

const SOURCE_OPTIONS = [
  { value: 'scan', label: 'Scan' },
  { value: 'manual', label: 'Manual' },
] as const;

type FormProps = Pick<AddRoomSheetProps, 'canScan' | 'onStart'>;

export function AddRoomSheet({ form, onClose, ...formProps }: AddRoomSheetProps): ReactNode {
  return (
    <Sheet title={form.kind === 'full' ? 'Add room' : 'Next room'} onClose={onClose}>
      {form.kind === 'full' ? (
        <FullForm initialType={form.roomType} {...formProps} />
      ) : (
        <QuickForm initialSource={form.source} {...formProps} />
      )}
      {!formProps.canScan && (
        <Notice
          tone="neutral"
          icon="cube-off-outline"
          title="This device cannot scan rooms"
          message="Scanning needs the depth (LiDAR) sensor of an iPhone Pro or iPad Pro."
        />
      )}
    </Sheet>
  );
}

function FullForm({
  initialType,
  canScan,
  onStart,
}: FormProps & { initialType: RoomType }): ReactNode {
  const [roomType, setRoomType] = useState(initialType);
  return (
    <>
      <RoomTypeChips selectedType={roomType} onSelect={setRoomType} />
      {canScan && (
        <ActionCard
          isDark
          title="Scan"
          description="Walk the room, about 30 seconds"
          icon="cube-scan"
          onPress={() => onStart(roomType, 'scan')}
        />
      )}
      <ActionCard
        isDark={!canScan}
        title="Manual"
        description="Pick pieces from the catalogue"
        icon="format-list-checks"
        onPress={() => onStart(roomType, 'manual')}
      />
    </>
  );
}

function QuickForm({
  initialSource,
  canScan,
  onStart,
}: FormProps & { initialSource: RoomSource }): ReactNode {
  const [source, setSource] = useState(initialSource);
  return (
    <>
      {canScan && (
        <SegmentedControl<RoomSource>
          label="How to add it"
          options={SOURCE_OPTIONS}
          value={source}
          onChange={setSource}
        />
      )}
      <AppText color="textSecondary">
        {source === 'scan' ? 'Tap a room to scan it.' : 'Tap a room to pick its pieces.'}
      </AppText>
      <RoomTypeChips onSelect={(roomType) => onStart(roomType, source)} />
    </>
  );
}
