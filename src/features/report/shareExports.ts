import { strToU8 } from 'fflate';
import { writeBytes } from '../../core/services/fileBytes';
import { createTemporaryPath } from '../../core/services/fileStore';
import type { Services } from '../../core/services/services';
import { createFileName } from '../../core/units/fileName';
import { createCsv, type CsvKind } from './csv/csvTables';
import type { ExportInput } from './reportInput';

/** Leaves room for the list's name in a file name of limited length. */
const MAX_PROJECT_NAME_LENGTH = 45;

type ShareServices = Pick<Services, 'fileStore' | 'sharer'>;

/** Shares a copy named after the project. The original stays at the ASCII path that the preview reads. */
export async function shareReport(
  { fileStore, sharer }: ShareServices,
  pdfPath: string,
  projectName: string,
): Promise<void> {
  const path = createTemporaryPath(createFileName(projectName, 'pdf'));
  await fileStore.copyFile(pdfPath, path);
  await sharer.shareFile({ path, mimeType: 'application/pdf' });
}

export async function shareCsv(
  { fileStore, sharer }: ShareServices,
  kind: CsvKind,
  input: ExportInput,
): Promise<void> {
  const projectName = Array.from(input.document.project.name)
    .slice(0, MAX_PROJECT_NAME_LENGTH)
    .join('');
  const path = createTemporaryPath(createFileName(`${projectName} ${kind}`, 'csv'));
  await writeBytes(fileStore, path, strToU8(createCsv(kind, input)));
  await sharer.shareFile({ path, mimeType: 'text/csv' });
}
