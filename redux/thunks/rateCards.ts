import { selectRateCards } from '../selectors/tables';
import { setRateCards } from '../slices/tables';
import type { AppThunk } from '../types';

/** Accepts the example rates as the owner's own, on every card that still has them. */
export function confirmExampleRates(): AppThunk {
  return (dispatch, getState) => {
    const rateCards = selectRateCards(getState());
    dispatch(setRateCards(rateCards.map((card) => ({ ...card, isExample: false }))));
  };
}
