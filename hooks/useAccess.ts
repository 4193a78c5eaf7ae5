import { getAccess, type Access } from '@/domain/entitlement/getAccess';
import { selectEntitlement } from '@/redux/selectors/tables';

import { useServices } from './useServices';
import { useAppSelector } from './useStore';

export function useAccess(): Access {
  const { clock } = useServices();

  return useAppSelector((state) => getAccess(selectEntitlement(state), clock.getNow()));
}
