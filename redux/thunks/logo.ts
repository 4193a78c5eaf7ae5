import { selectSettings } from '@/redux/selectors/tables';
import { updateSettings } from '@/redux/slices/tables';
import { showErrorToast } from '@/redux/slices/toast';
import type { AppThunk } from '@/redux/types';

import { retrySaves } from './saves';

/** Deletes the previous file only once the stored settings no longer reference it. */
function replaceLogoFileName(logoFileName: string | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    const previousFileName = selectSettings(getState()).logoFileName;
    dispatch(updateSettings({ logoFileName }));
    if (!previousFileName || !(await dispatch(retrySaves()))) return;
    // A failed deletion leaves an unreferenced file, which the user cannot act on.
    await files.deleteLogo(previousFileName).catch(() => undefined);
  };
}

/** Opens the photo picker and stores the result. A failure shows a toast and keeps the old logo. */
export function pickLogo(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { logoPicker, files, createId }) => {
    const fileName = `${createId()}.png`;
    try {
      const pngBase64 = await logoPicker.pickLogo();
      if (!pngBase64) return;
      await files.writeLogo(fileName, pngBase64);
    } catch {
      const message = 'Could not add that picture. Try again or choose another.';
      dispatch(showErrorToast(message));
      return;
    }
    await dispatch(replaceLogoFileName(fileName));
  };
}

export function removeLogo(): AppThunk<Promise<void>> {
  return replaceLogoFileName(null);
}
