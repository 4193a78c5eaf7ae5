import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';

import type { ScenarioActions } from './createScenarioActions';

interface DataActionsProps {
  actions: ScenarioActions;
  onRestart(): void;
}

export function DataActions({ actions, onRestart }: DataActionsProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="truck-outline"
          title="Load sample jobs"
          subtitle="Added beside your own"
          onPress={() => actions.addSampleJobs().then(onRestart)}
        />
        <ListRow
          icon="timer-sand-complete"
          title="Expire Pro"
          onPress={() => actions.expirePro().then(onRestart)}
        />
        <ListRow icon="restart" title="Restart the app" onPress={onRestart} />
        <ListRow
          isDestructive
          icon="delete-outline"
          title="Simulate a reinstall"
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="delete-outline"
          title="Simulate a reinstall?"
          message="Every job and setting is deleted. The store account keeps its purchases."
          confirmLabel="Reinstall"
          onConfirm={() => actions.reinstallApp().then(onRestart)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
