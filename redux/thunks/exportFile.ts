import { showErrorToast } from '@/redux/slices/toast';
import type { AppThunk } from '@/redux/types';
import type { AppFile } from '@/types/files';

/** Writes a JSON file to the cache. Resolves to null, with an error toast, on failure. */
export function writeExportFile(
  fileName: string,
  chunks: string[],
): AppThunk<Promise<AppFile | null>> {
  return async (dispatch, _getState, { files }) => {
    try {
      return await files.writeJsonFile(fileName, chunks);
    } catch {
      const message = 'Could not create the file. Free up some space and try again.';
      dispatch(showErrorToast(message));
      return null;
    }
  };
}
