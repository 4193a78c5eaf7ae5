import { Directory, File } from 'expo-file-system';

import type { AppFile } from '@/types/files';

import { FILE_TYPES } from './fileTypes';

/** The codes with which the directory picker rejects on cancel, on iOS and on Android. */
const CANCEL_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCEL_CODES.includes((error as { code?: string }).code)) return null;
    throw error;
  }
}

/** On iOS, `createFile` throws when the name exists. A copy is named like `Quote-0007 (2).pdf`. */
function findUnusedName(directory: Directory, fileName: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let candidate = fileName;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber += 1) {
    candidate = fileName.replace(/(\.[^.]+)?$/, ` (${copyNumber})$1`);
  }
  return candidate;
}

export async function saveFile(file: AppFile): Promise<'saved' | 'cancelled'> {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';

  // Read first, so that a source evicted from the cache leaves no empty file in `directory`.
  const bytes = await new File(file.uri).bytes();
  directory
    .createFile(findUnusedName(directory, file.name), FILE_TYPES[file.kind].mimeType)
    .write(bytes);
  return 'saved';
}
