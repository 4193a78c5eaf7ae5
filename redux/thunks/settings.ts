import { selectNextQuoteNumber, selectRateCards, selectSettings } from '@/redux/selectors/tables';
import { updateSettings } from '@/redux/slices/tables';
import { showErrorToast } from '@/redux/slices/toast';
import type { AppThunk, RootState } from '@/redux/types';
import { SETTINGS_LIMITS } from '@/types/limits';
import type { SavedCharge, Vehicle } from '@/types/settings';

const LIMITED_LISTS = {
  rateCards: {
    noun: 'rate cards',
    maxCount: SETTINGS_LIMITS.rateCardCount,
    selectEntries: selectRateCards,
  },
  vehicles: {
    noun: 'vehicles',
    maxCount: SETTINGS_LIMITS.vehicleCount,
    selectEntries: (state: RootState) => selectSettings(state).vehicles,
  },
  savedCharges: {
    noun: 'saved charges',
    maxCount: SETTINGS_LIMITS.savedChargeCount,
    selectEntries: (state: RootState) => selectSettings(state).savedCharges,
  },
};

/** Returns the id for a new entry of `listName`, or null, with an error toast, when it is full. */
export function createEntryId(listName: keyof typeof LIMITED_LISTS): AppThunk<string | null> {
  return (dispatch, getState, { createId }) => {
    const { noun, maxCount, selectEntries } = LIMITED_LISTS[listName];
    if (selectEntries(getState()).length < maxCount) return createId();

    const message = `You can keep up to ${maxCount} ${noun}. Delete one first.`;
    dispatch(showErrorToast(message));
    return null;
  };
}

function upsertEntry<Entry extends { id: string }>(entries: Entry[], entry: Entry): Entry[] {
  return entries.some(({ id }) => id === entry.id)
    ? entries.map((other) => (other.id === entry.id ? entry : other))
    : [...entries, entry];
}

export function saveVehicle(vehicle: Vehicle): AppThunk {
  return (dispatch, getState) => {
    const { vehicles } = selectSettings(getState());
    dispatch(updateSettings({ vehicles: upsertEntry(vehicles, vehicle) }));
  };
}

export function deleteVehicle(vehicleId: string): AppThunk {
  return (dispatch, getState) => {
    const { vehicles } = selectSettings(getState());
    dispatch(updateSettings({ vehicles: vehicles.filter(({ id }) => id !== vehicleId) }));
  };
}

export function saveSavedCharge(charge: SavedCharge): AppThunk {
  return (dispatch, getState) => {
    const { savedCharges } = selectSettings(getState());
    dispatch(updateSettings({ savedCharges: upsertEntry(savedCharges, charge) }));
  };
}

export function deleteSavedCharge(chargeId: string): AppThunk {
  return (dispatch, getState) => {
    const { savedCharges } = selectSettings(getState());
    dispatch(updateSettings({ savedCharges: savedCharges.filter(({ id }) => id !== chargeId) }));
  };
}

/** Ignores a `quoteNumber` below the current one, which could repeat an issued number. */
export function raiseNextQuoteNumber(quoteNumber: number): AppThunk {
  return (dispatch, getState) => {
    const nextQuoteNumber = Math.max(quoteNumber, selectNextQuoteNumber(getState()));
    dispatch(updateSettings({ nextQuoteNumber }));
  };
}
