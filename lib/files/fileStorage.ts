import { getDocumentAsync } from 'expo-document-picker';
import { File, type Directory } from 'expo-file-system';

import type { FileStorage } from '@/types/files';

import { getExportDirectory, getJobDirectory, getLogoDirectory, prepareFile } from './directories';
import { saveFile } from './saveFile';

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileStorage: FileStorage = {
  async writeJsonFile(fileName, chunks) {
    const file = prepareFile(getExportDirectory(), fileName);
    file.create({ overwrite: true });
    for (const chunk of chunks) file.write(chunk, { append: true });
    return { uri: file.uri, name: fileName, kind: 'json' };
  },

  async pickFile() {
    // No type filter: mail and chat apps often store a JSON attachment under another MIME type.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },

  saveFile,

  async deleteJobFiles(jobId) {
    deleteIfPresent(getJobDirectory(jobId));
  },

  async writeLogo(fileName, pngBase64) {
    prepareFile(getLogoDirectory(), fileName).write(pngBase64, { encoding: 'base64' });
  },

  async readLogo(fileName) {
    const file = new File(getLogoDirectory(), fileName);
    return file.exists ? file.base64() : null;
  },

  async deleteLogo(fileName) {
    deleteIfPresent(new File(getLogoDirectory(), fileName));
  },
};
