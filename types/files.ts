import type { ComponentType } from 'react';

import type { PaperSize } from './primitives';

export type FileKind = 'pdf' | 'json';

/** A file in the app's cache. */
export interface AppFile {
  uri: string;
  name: string;
  kind: FileKind;
}

export interface PdfRequest {
  html: string;
  paperSize: PaperSize;
  jobId: string;
  fileName: string;
}

export interface PdfRenderer {
  /** Renders into the cache directory of `request.jobId`, replacing a file of the same name. */
  renderPdf(request: PdfRequest): Promise<AppFile>;
}

export interface PdfViewerProps {
  file: AppFile;
  html: string;
  paperSize: PaperSize;
}

export type PdfViewer = ComponentType<PdfViewerProps>;

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileStorage {
  /** Writes the concatenation of `chunks` to the cache, replacing a file of the same name. */
  writeJsonFile(fileName: string, chunks: string[]): Promise<AppFile>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Copies `file` to a directory that the user picks. */
  saveFile(file: AppFile): Promise<'saved' | 'cancelled'>;
  deleteJobFiles(jobId: string): Promise<void>;

  writeLogo(fileName: string, pngBase64: string): Promise<void>;
  /** Resolves to base64 PNG data, or null when the file does not exist. */
  readLogo(fileName: string): Promise<string | null>;
  deleteLogo(fileName: string): Promise<void>;
}

export interface Sharing {
  isAvailable(): Promise<boolean>;
  /** Resolves when the share sheet closes. Sharing and cancelling are indistinguishable. */
  shareFile(file: AppFile): Promise<void>;
}

export interface LogoPicker {
  /** Resolves to a square, resized, base64 PNG, or null when the user cancels. */
  pickLogo(): Promise<string | null>;
}
