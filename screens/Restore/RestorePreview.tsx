import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import {
  DEFAULT_CHOICES,
  getLastQuoteNumber,
  getTableOutcomes,
  mergeTables,
} from '@/domain/backup/mergeTables';
import { RESTORE_PROBLEMS } from '@/domain/backup/problems';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsImportBlocked, selectPhoneTables } from '@/redux/selectors/restore';
import type { ConflictResolution, RestoreChoices, RestorePlan } from '@/types/restore';

import { countJobs } from './describePlan';
import { PlanList } from './PlanList';
import { PlanSummary } from './PlanSummary';
import { TableChoices } from './TableChoices';

interface RestorePreviewProps {
  plan: RestorePlan;
  onRestore(choices: RestoreChoices): void;
  onUpgrade(): void;
  onChooseFile(): void;
}

/** The choice of rate cards is not among these: it only changes the default. */
function willOverwriteOwnData({ settings, boxSizes, conflicts }: RestoreChoices): boolean {
  return [settings, boxSizes, ...Object.values(conflicts)].includes('file');
}

export function RestorePreview({
  plan,
  onRestore,
  onUpgrade,
  onChooseFile,
}: RestorePreviewProps): ReactNode {
  const { clock, locale } = useServices();
  const phone = useAppSelector((state) => selectPhoneTables(state, locale));
  const isBlocked = useAppSelector((state) => selectIsImportBlocked(state, plan, clock.getNow()));
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [isConfirming, setIsConfirming] = useState(false);

  const outcomes = useMemo(() => getTableOutcomes(phone, plan), [phone, plan]);
  const nextCurrency = mergeTables(phone, plan, choices).settings.currency;
  const isUpToDate =
    countJobs(plan, 'leave') === plan.jobs.length &&
    getLastQuoteNumber(plan.file) < phone.settings.nextQuoteNumber &&
    Object.values(outcomes).every((outcome) => outcome === 'leave');

  const resolveConflict = useCallback((jobId: string, resolution: ConflictResolution) => {
    setChoices((current) => ({
      ...current,
      conflicts: { ...current.conflicts, [jobId]: resolution },
    }));
  }, []);

  function getMainAction(): { label: string; onPress(): void } {
    if (isBlocked) return { label: 'Get Pro to import', onPress: onUpgrade };
    if (isUpToDate) return { label: 'Choose another file', onPress: onChooseFile };
    return {
      label: plan.file.kind === 'job' ? 'Import job' : 'Restore backup',
      onPress: () => (willOverwriteOwnData(choices) ? setIsConfirming(true) : onRestore(choices)),
    };
  }

  return (
    <>
      <PlanList plan={plan} choices={choices} onResolve={resolveConflict}>
        {isBlocked && <Notice {...RESTORE_PROBLEMS.jobLimit} icon="lock-outline" />}
        {isUpToDate && (
          <Notice
            tone="success"
            icon="check-circle-outline"
            title="This device already has it all"
          />
        )}
        <PlanSummary plan={plan} nextCurrency={nextCurrency} />
        <TableChoices
          kind={plan.file.kind}
          outcomes={outcomes}
          choices={choices}
          onChange={(name, source) => setChoices({ ...choices, [name]: source })}
        />
      </PlanList>
      <BottomBar>
        <Button {...getMainAction()} fillsRow />
      </BottomBar>
      {isConfirming && (
        <ConfirmDialog
          icon="swap-horizontal"
          title="Replace your version?"
          message="Where you chose the file’s version, it replaces yours. This cannot be undone."
          confirmLabel="Replace"
          isDestructive
          onConfirm={() => onRestore(choices)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
