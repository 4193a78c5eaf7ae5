import { Directory, File, Paths } from 'expo-file-system';

// Paths are resolved on each call and never stored: the iOS container moves on each app update.

/** PDFs hold customer data, and iOS excludes the cache from iCloud backups. */
export function getJobDirectory(jobId: string): Directory {
  return new Directory(Paths.cache, 'jobs', jobId);
}

export function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function getLogoDirectory(): Directory {
  return new Directory(Paths.document, 'logos');
}

/** Creates `directory` if it is missing, and returns a reference to `fileName` inside it. */
export function prepareFile(directory: Directory, fileName: string): File {
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName);
}
