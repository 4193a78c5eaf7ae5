import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  DEFAULT_BOX_SIZES,
  DEFAULT_SETTINGS,
  EXAMPLE_RATE_CARD,
  FREE_ENTITLEMENT,
} from '@/data/defaults';
import type { Entitlement } from '@/types/billing';
import type { QuoteIdentity } from '@/types/job';
import type { RateCard } from '@/types/price';
import type { Tables } from '@/types/repository';
import type { BoxSizes } from '@/types/room';
import type { Settings } from '@/types/settings';

const initialState: Tables = {
  settings: DEFAULT_SETTINGS,
  rateCards: [EXAMPLE_RATE_CARD],
  boxSizes: DEFAULT_BOX_SIZES,
  entitlement: FREE_ENTITLEMENT,
  lastQuoteNumber: 0,
  lastRevisions: {},
};

export const tablesSlice = createSlice({
  name: 'tables',
  initialState,
  reducers: {
    setTables(state, { payload }: PayloadAction<Partial<Tables>>) {
      Object.assign(state, payload);
    },
    updateSettings(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.settings, payload);
    },
    setRateCards(state, { payload }: PayloadAction<RateCard[]>) {
      state.rateCards = payload;
    },
    setBoxSizes(state, { payload }: PayloadAction<BoxSizes>) {
      state.boxSizes = payload;
    },
    setEntitlement(state, { payload }: PayloadAction<Entitlement>) {
      state.entitlement = payload;
    },
    setLastQuoteNumber(state, { payload }: PayloadAction<number>) {
      state.lastQuoteNumber = payload;
      state.settings.nextQuoteNumber = payload + 1;
    },
    setLastRevision(state, { payload }: PayloadAction<QuoteIdentity>) {
      state.lastRevisions[payload.number] = payload.revision;
    },
  },
});

export const {
  setTables,
  updateSettings,
  setRateCards,
  setBoxSizes,
  setEntitlement,
  setLastQuoteNumber,
  setLastRevision,
} = tablesSlice.actions;
