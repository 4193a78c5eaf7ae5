import { createSelector } from '@reduxjs/toolkit';

import type { PhoneTables } from '@/domain/backup/mergeTables';
import { canAddJob } from '@/domain/entitlement/getAccess';
import { createDefaultSettings } from '@/domain/settings/createDefaultSettings';
import type { RootState } from '@/redux/types';
import type { RestorePlan } from '@/types/restore';
import type { DeviceLocale } from '@/types/services';

import { selectJobCount } from './jobs';
import { selectAccess, selectBoxSizes, selectRateCards, selectSettings } from './tables';

export const selectPhoneTables = createSelector(
  [selectSettings, selectRateCards, selectBoxSizes, (_state, locale: DeviceLocale) => locale],
  (settings, rateCards, boxSizes, locale): PhoneTables => ({
    settings,
    rateCards,
    boxSizes,
    defaultSettings: createDefaultSettings(locale),
  }),
);

/** A shared job that is new to the phone counts against the free limit. A backup never does. */
export function selectIsImportBlocked(state: RootState, plan: RestorePlan, now: Date): boolean {
  const isNewJob = plan.file.kind === 'job' && plan.jobs[0]?.outcome === 'add';
  return isNewJob && !canAddJob(selectAccess(state, now), selectJobCount(state));
}
