import { combineSlices } from '@reduxjs/toolkit';

import { jobsSlice } from './slices/jobs';
import { quotesSlice } from './slices/quotes';
import { storageSlice } from './slices/storage';
import { tablesSlice } from './slices/tables';
import { toastSlice } from './slices/toast';

export const rootReducer = combineSlices(
  jobsSlice,
  quotesSlice,
  storageSlice,
  tablesSlice,
  toastSlice,
);
