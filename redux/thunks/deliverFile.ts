import { showErrorToast, showToast } from '@/redux/slices/toast';
import type { AppThunk } from '@/redux/types';
import type { AppFile } from '@/types/files';

export type DeliveryMethod = 'share' | 'save';

/**
 * Opens the share sheet, or the directory picker when `method` is 'save' or sharing is unavailable.
 * Resolves to false when the picker is cancelled, and after the error toast of a failure.
 */
export function deliverFile(file: AppFile, method: DeliveryMethod): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { files, sharing }) => {
    try {
      if (method === 'share' && (await sharing.isAvailable())) {
        await sharing.shareFile(file);
        return true;
      }
      if ((await files.saveFile(file)) === 'cancelled') return false;
      dispatch(showToast({ message: `Saved ${file.name}`, tone: 'success' }));
      return true;
    } catch {
      dispatch(showErrorToast(`Could not ${method} the file, try again`));
      return false;
    }
  };
}
