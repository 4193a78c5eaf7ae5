import type {
  AppFile,
  FileStorage,
  PdfRenderer,
  PdfRequest,
  PickedFile,
  Sharing,
} from '@/types/files';

/** Files, PDF rendering and sharing in memory, with a record of what left the app. */
export class MemoryFiles implements FileStorage, PdfRenderer, Sharing {
  isSharingAvailable = true;
  /** What the next `pickFile` resolves to. Null is a cancelled picker. */
  pickedFile: PickedFile | null = null;

  /** Text by URI. The text of a PDF is its HTML. */
  readonly texts = new Map<string, string>();
  readonly logos = new Map<string, string>();
  readonly renderRequests: PdfRequest[] = [];
  readonly sharedFiles: AppFile[] = [];
  readonly savedFiles: AppFile[] = [];

  getLastRenderedHtml() {
    return this.renderRequests.at(-1)?.html;
  }

  async renderPdf(request: PdfRequest): Promise<AppFile> {
    const uri = `memory://${request.jobId}/${request.fileName}`;
    this.renderRequests.push(request);
    this.texts.set(uri, request.html);
    return { uri, name: request.fileName, kind: 'pdf' };
  }

  async writeJsonFile(fileName: string, chunks: string[]): Promise<AppFile> {
    const uri = `memory://${fileName}`;
    this.texts.set(uri, chunks.join(''));
    return { uri, name: fileName, kind: 'json' };
  }

  async pickFile() {
    return this.pickedFile;
  }

  async saveFile(file: AppFile): Promise<'saved' | 'cancelled'> {
    this.savedFiles.push(file);
    return 'saved';
  }

  async deleteJobFiles(jobId: string) {
    for (const uri of this.texts.keys()) {
      if (uri.startsWith(`memory://${jobId}/`)) this.texts.delete(uri);
    }
  }

  async writeLogo(fileName: string, pngBase64: string) {
    this.logos.set(fileName, pngBase64);
  }

  async readLogo(fileName: string) {
    return this.logos.get(fileName) ?? null;
  }

  async deleteLogo(fileName: string) {
    this.logos.delete(fileName);
  }

  async isAvailable() {
    return this.isSharingAvailable;
  }

  async shareFile(file: AppFile) {
    this.sharedFiles.push(file);
  }
}
