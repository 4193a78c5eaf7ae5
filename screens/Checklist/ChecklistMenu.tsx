import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { ChoiceSheet, type Choice } from '@/components/sheets/ChoiceSheet';
import { useAppSelector } from '@/hooks/useStore';
import { selectLoadedCount } from '@/redux/selectors/checklist';
import { formatCount } from '@/utils/formatCount';

interface ChecklistMenuProps {
  jobId: string;
  onShowDetails(): void;
  onShowCrewSheet(): void;
  onReset(): void;
}

export function ChecklistMenu({
  jobId,
  onShowDetails,
  onShowCrewSheet,
  onReset,
}: ChecklistMenuProps): ReactNode {
  const loadedCount = useAppSelector((state) => selectLoadedCount(state, jobId));
  const [overlay, setOverlay] = useState<'menu' | 'resetDialog' | null>(null);

  const choices: Choice[] = [
    { title: 'Addresses and notes', icon: 'map-marker-outline', onSelect: onShowDetails },
    {
      title: 'Crew sheet',
      subtitle: 'A PDF with tick boxes and no prices',
      icon: 'file-document-outline',
      onSelect: onShowCrewSheet,
    },
  ];
  if (loadedCount > 0) {
    choices.push({
      title: 'Reset checklist',
      icon: 'restore',
      isDestructive: true,
      onSelect: () => setOverlay('resetDialog'),
    });
  }

  return (
    <>
      <IconButton
        variant="header"
        icon="dots-horizontal"
        label="More"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ChoiceSheet title="Checklist" choices={choices} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'resetDialog' && (
        <ConfirmDialog
          isDestructive
          icon="restore"
          title="Reset the checklist?"
          message={`This clears ${formatCount(loadedCount, 'tick')}. The inventory does not change.`}
          confirmLabel="Reset"
          onConfirm={() => {
            setOverlay(null);
            onReset();
          }}
          onCancel={() => setOverlay(null)}
        />
      )}
    </>
  );
}
