import type { Access } from '@/domain/entitlement/getAccess';
import { selectAccess } from '@/redux/selectors/tables';

import { useServices } from './useServices';
import { useAppSelector } from './useStore';

export function useAccess(): Access {
  const { clock } = useServices();

  return useAppSelector((state) => selectAccess(state, clock.getNow()));
}
