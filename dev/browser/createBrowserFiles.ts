import { getDocumentAsync } from 'expo-document-picker';

import { addPageMargin } from '@/lib/pdf/pageLayout';
import type { AppFile } from '@/types/files';
import type { Services } from '@/types/services';

const LOGO_KEY_PREFIX = 'preview-logo:';

/**
 * Keeps the app's cache in memory. Share and Save download a file. A page cannot print to a PDF
 * file, so a PDF downloads as the HTML that Android prints, named like `Quote-0007.pdf.html`.
 */
export function createBrowserFiles(): Pick<Services, 'pdfRenderer' | 'files' | 'sharing'> {
  const blobsByUri = new Map<string, Blob>();

  async function downloadFile(file: AppFile): Promise<void> {
    const blob = blobsByUri.get(file.uri);
    if (!blob) throw new Error(`No file exists at ${file.uri}`);

    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = file.kind === 'pdf' ? `${file.name}.html` : file.name;
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return {
    pdfRenderer: {
      async renderPdf({ html, jobId, fileName }) {
        const uri = `memory:jobs/${jobId}/${fileName}`;
        blobsByUri.set(uri, new Blob([addPageMargin(html)], { type: 'text/html' }));
        return { uri, name: fileName, kind: 'pdf' };
      },
    },

    files: {
      async writeJsonFile(fileName, chunks) {
        const uri = `memory:exports/${fileName}`;
        blobsByUri.set(uri, new Blob(chunks, { type: 'application/json' }));
        return { uri, name: fileName, kind: 'json' };
      },
      async pickFile() {
        const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
        return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
      },
      async saveFile(file) {
        await downloadFile(file);
        return 'saved';
      },
      async deleteJobFiles(jobId) {
        for (const uri of blobsByUri.keys()) {
          if (uri.startsWith(`memory:jobs/${jobId}/`)) blobsByUri.delete(uri);
        }
      },
      writeLogo: async (fileName, pngBase64) =>
        localStorage.setItem(LOGO_KEY_PREFIX + fileName, pngBase64),
      readLogo: async (fileName) => localStorage.getItem(LOGO_KEY_PREFIX + fileName),
      deleteLogo: async (fileName) => localStorage.removeItem(LOGO_KEY_PREFIX + fileName),
    },

    sharing: { isAvailable: async () => true, shareFile: downloadFile },
  };
}
