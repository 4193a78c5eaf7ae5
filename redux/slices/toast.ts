import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Toast } from '@/types/toast';

interface ToastState {
  current: Toast | null;
  shownCount: number;
}

const initialState: ToastState = { current: null, shownCount: 0 };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast(state, { payload }: PayloadAction<Omit<Toast, 'id'>>) {
      state.shownCount += 1;
      state.current = { ...payload, id: state.shownCount };
    },
    dismissToast(state) {
      state.current = null;
    },
  },
  selectors: {
    selectToast: (state) => state.current,
  },
});

export const { showToast, dismissToast } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;

export function showErrorToast(message: string): ReturnType<typeof showToast> {
  return showToast({ message, tone: 'error' });
}
