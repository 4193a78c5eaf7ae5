import { MAX_FILE_BYTES } from '@/types/backup';
import type { RestoreProblem } from '@/types/restore';

export const RESTORE_PROBLEMS = {
  tooLarge: {
    title: 'The file is too large',
    message: `Roomtally opens files of up to ${MAX_FILE_BYTES / 1_000_000} MB.`,
  },
  readFailed: {
    title: 'The file could not be opened',
    message: 'If it is in cloud storage, download it to this device and choose it again.',
  },
  foreign: {
    title: 'This is not a Roomtally file',
    message: 'Choose a backup or a shared job. Its name starts with Roomtally and ends in .json.',
  },
  truncated: {
    title: 'The file is incomplete',
    message: 'It was cut short or edited. Download it again, or ask for a new copy.',
  },
  encoding: {
    title: 'The file was saved in another text encoding',
    message: 'Choose the original, or save it again as UTF-8.',
  },
  newer: {
    title: 'The file is from a newer Roomtally',
    message: 'Update the app, then choose the file again.',
  },
  unsavedChanges: {
    title: 'This device could not save',
    message: 'Your latest changes are not saved yet. Free up some space, then try again.',
  },
  unreadableTables: {
    title: 'Your settings could not be read',
    message: 'Reset them on the Jobs screen, then restore.',
  },
  jobLimit: {
    title: 'No free job left',
    message: 'Delete a job, or get Pro to import this one.',
  },
  interrupted: {
    title: 'The restore did not finish',
    message: 'Nothing was lost. Free up some space, then try again to restore the rest.',
  },
} satisfies Record<string, RestoreProblem>;

/** `defect` is a sentence that says which part of the file is wrong. */
export function describeDamage(defect: string): RestoreProblem {
  return { title: 'The file is damaged', message: `${defect} Choose another copy.` };
}
