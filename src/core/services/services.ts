import type { DatabaseAdapter } from '@nozbe/watermelondb';
import type { Skia } from '@shopify/react-native-skia';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { FileStore } from './fileStore';

/** A copy, in the temporary directory and at an ASCII path, of a file that the user chose. */
export interface PickedFile {
  readonly path: string;
  /** The original file name, for display only. */
  readonly name: string;
  readonly sizeBytes: number;
}

export type PickResult =
  { readonly status: 'picked'; readonly file: PickedFile } | { readonly status: 'cancelled' };

export type PhotoResult = PickResult | { readonly status: 'denied' | 'unavailable' };

export interface PhotoSource {
  takePhoto(): Promise<PhotoResult>;
  pickImage(): Promise<PickResult>;
  openPermissionSettings(): Promise<void>;
}

export interface DocumentPicker {
  /** `kind` only filters the picker; callers judge the file by its content. */
  pickDocument(kind: 'plan' | 'backup' | 'cameraList'): Promise<PickResult>;
}

/** Files that another app opens in Sightcone, including the one that launched it. */
export interface IncomingFiles {
  /** Returns the function that ends the subscription. */
  subscribe(onFile: (file: PickedFile) => void, onError: (error: unknown) => void): () => void;
}

export interface Sharer {
  /** `path` is in the temporary directory; its last segment is the shared file's name. */
  shareFile(file: { path: string; mimeType: string }): Promise<'shared' | 'cancelled'>;
}

/** A page size in points, with the page's rotation applied. */
export interface PageSize {
  readonly widthPt: number;
  readonly heightPt: number;
}

/** An image file in the temporary directory. */
export interface RasterImage {
  readonly path: string;
  readonly widthPx: number;
  readonly heightPx: number;
}

/** Calls may overlap; the adapter serializes them. */
export interface PdfDocument {
  readonly pageCount: number;
  getPageSize(pageIndex: number): Promise<PageSize>;
  /** Renders a JPEG on white with `longestSidePx`. The file outlives `close`. */
  renderPage(pageIndex: number, longestSidePx: number): Promise<RasterImage>;
  close(): Promise<void>;
}

export type OpenPdfResult =
  | { readonly status: 'opened'; readonly document: PdfDocument }
  | { readonly status: 'locked' | 'corrupt' };

export interface PdfRasterizer {
  openPdf(path: string): Promise<OpenPdfResult>;
}

export interface PdfPrinter {
  /** Writes a PDF to `outputPath`. Rejects on failure, on a timeout and on an empty file. */
  printPdf(job: { html: string; pageSize: PageSize; outputPath: string }): Promise<void>;
}

/** The platform's decoder, for what Skia cannot decode or should not decode at full size. */
export interface ImageConverter {
  /** Resolves to the path of a temporary copy that Skia can decode. It may keep metadata. */
  convertImage(path: string, longestSidePx: number): Promise<string>;
}

export interface ViewCapturer {
  /** Writes a PNG of the view to `outputPath`. */
  captureView(view: RefObject<View | null>, outputPath: string): Promise<void>;
}

interface Haptics {
  playSnap(): void;
}

/** Small preferences whose loss is harmless. */
export interface FlagStore {
  getFlag(key: string): Promise<string | null>;
  setFlag(key: string, value: string): Promise<void>;
}

export interface Locale {
  readonly languageTag: string;
  readonly countryCode: string;
  readonly decimalSeparator: string;
  readonly groupingSeparator: string;
  readonly currencyCode: string;
}

export interface DatabaseSource {
  /** Reads the stored schema version without modifying the database; null when there is none. */
  readStoredVersion(): Promise<number | null>;
  /** Opening erases a database of an unknown version, so `readStoredVersion` comes first. */
  openAdapter(): Promise<DatabaseAdapter>;
}

export type SkiaApi = Pick<typeof Skia, 'Data' | 'Image' | 'Surface' | 'Paint' | 'Path' | 'Color'>;

/** Everything that the app needs from the device. Each entry point builds one. */
export interface Services {
  readonly databaseSource: DatabaseSource;
  readonly fileStore: FileStore;
  readonly sharer: Sharer;
  readonly photoSource: PhotoSource;
  readonly documentPicker: DocumentPicker;
  readonly incomingFiles: IncomingFiles;
  readonly pdfRasterizer: PdfRasterizer;
  readonly pdfPrinter: PdfPrinter;
  readonly imageConverter: ImageConverter;
  readonly skia: SkiaApi;
  readonly haptics: Haptics;
  readonly viewCapturer: ViewCapturer;
  readonly flagStore: FlagStore;
  readonly locale: Locale;
}
