import { FakeDocumentPicker } from '../../../dev/fakes/FakeDocumentPicker';
import { FakeIncomingFiles } from '../../../dev/fakes/FakeIncomingFiles';
import { FakePhotoSource } from '../../../dev/fakes/FakePhotoSource';
import { FakeSharer } from '../../../dev/fakes/FakeSharer';
import { writeBytes } from '../../../src/core/services/fileBytes';
import type { Locale, Services, SkiaApi } from '../../../src/core/services/services';
import { FakeFileStore } from './FakeFileStore';
import { FakePdfPrinter } from './FakePdfPrinter';
import { FakePdfRasterizer } from './FakePdfRasterizer';
import { SqliteDatabaseSource } from './SqliteDatabaseSource';
import { createImage } from '../data/testImages';

// prettier-ignore
export const LOCALES = {
  uk: { languageTag: 'en-GB', countryCode: 'GB', decimalSeparator: '.', groupingSeparator: ',', currencyCode: 'GBP' },
  us: { languageTag: 'en-US', countryCode: 'US', decimalSeparator: '.', groupingSeparator: ',', currencyCode: 'USD' },
  germany: { languageTag: 'de-DE', countryCode: 'DE', decimalSeparator: ',', groupingSeparator: '.', currencyCode: 'EUR' },
} satisfies Record<string, Locale>;

const unloadedSkia = new Proxy({} as SkiaApi, {
  get(_target, property) {
    if (!/^[A-Z]/.test(String(property))) return undefined;
    throw new Error(`skia.${String(property)} needs the option skia: await loadSkia()`);
  },
});

export interface TestServiceOptions {
  readonly locale?: Locale;
  readonly skia?: SkiaApi;
  readonly flags?: Record<string, string>;
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Real in-memory SQLite, and a fake for everything else that a device provides. */
export function createTestServices(options: TestServiceOptions = {}) {
  const fileStore = new FakeFileStore();
  const flags = new Map(Object.entries(options.flags ?? {}));
  const haptics = { snapCount: 0, playSnap: () => void (haptics.snapCount += 1) };
  return {
    databaseSource: new SqliteDatabaseSource(),
    fileStore,
    sharer: new FakeSharer(fileStore),
    photoSource: new FakePhotoSource(fileStore),
    documentPicker: new FakeDocumentPicker(fileStore),
    incomingFiles: new FakeIncomingFiles(fileStore),
    pdfRasterizer: new FakePdfRasterizer(fileStore),
    pdfPrinter: new FakePdfPrinter(fileStore),
    imageConverter: {
      convertImage: (path: string): Promise<string> =>
        Promise.reject(new Error(`No platform decoder for path ${path}`)),
    },
    skia: options.skia ?? unloadedSkia,
    haptics,
    viewCapturer: {
      captureView: async (_view: unknown, outputPath: string) =>
        writeBytes(fileStore, outputPath, await createImage()),
    },
    flagStore: {
      getFlag: async (key: string) => flags.get(key) ?? null,
      setFlag: async (key: string, value: string) => void flags.set(key, value),
    },
    locale: options.locale ?? LOCALES.uk,
  } satisfies Services;
}
