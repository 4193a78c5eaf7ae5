import { selectSettings } from '@/redux/selectors/tables';
import { updateSettings } from '@/redux/slices/tables';
import type { Settings } from '@/types/settings';

import { useAppDispatch, useAppSelector } from './useStore';

/** Returns the settings, and the function that saves changes to them. */
export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const dispatch = useAppDispatch();

  return [useAppSelector(selectSettings), (changes) => dispatch(updateSettings(changes))];
}
