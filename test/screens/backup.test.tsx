import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { DiskFullError } from '../../src/core/services/fileStore';
import { createBackupJson } from '../support/data/backupJson';
import { createPlanDocument, createProjectDocument } from '../support/data/factories';
import { createPngBytes } from '../support/data/pngBytes';
import { pressButton, renderApp } from '../support/drivers/renderApp';
import { createBackupZip } from '../support/drivers/storage';

async function openOverview(document = createProjectDocument()) {
  const app = await renderApp({ projects: [document] });
  await pressButton(/^Corner shop/);
  return app;
}

describe('import', () => {
  it.each([
    ['File is not a valid project backup', strToU8('not a zip')],
    ['Update the app to open this file', createBackupZip({ schemaVersion: 2 })],
    [/“Ground floor” is missing or unreadable/, createBackupZip(createBackupJson())],
  ])('says %s', async (message, bytes) => {
    const { services } = await renderApp();
    services.documentPicker.enqueue({ name: 'backup.zip', bytes });

    await pressButton('Import backup');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('opens a backup that another app sends', async () => {
    const { services } = await renderApp();
    const bytes = createBackupZip(createBackupJson(), { 'images/plan-1.png': createPngBytes() });

    await act(() => services.incomingFiles.openFile({ name: 'attachment.bin', bytes }));

    expect(await screen.findByRole('button', { name: /^Ground floor/ })).toBeOnTheScreen();
  });

  it('asks which project a PDF from another app belongs to', async () => {
    const { services } = await renderApp();
    const bytes = strToU8('%PDF-1.7');

    await act(() => services.incomingFiles.openFile({ name: 'Plan.pdf', bytes }));

    expect(await screen.findByText('Add this plan to a project')).toBeOnTheScreen();
  });

  it('holds a file from another app until the open sheet is closed', async () => {
    const { services } = await renderApp({ projects: [createProjectDocument()] });
    await pressButton('New project');
    await act(() => services.incomingFiles.openFile({ name: 'Plan.pdf', bytes: strToU8('%PDF-') }));
    await screen.findByText('Finish here to open “Plan.pdf”');
    expect(screen.queryByText('Add this plan to a project')).toBeNull();

    await pressButton('Close');

    expect(await screen.findByText('Add this plan to a project')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('does not count a cancelled share as an export', async () => {
    const { services, loadStoredProject } = await openOverview();
    const shareFile = jest.spyOn(services.sharer, 'shareFile').mockResolvedValue('cancelled');

    await pressButton('Export');
    await waitFor(() => expect(shareFile).toHaveBeenCalled());

    expect((await loadStoredProject()).project.lastExportedAt).toBeUndefined();
  });

  it('keeps the file after a share that is reported as cancelled', async () => {
    const { services } = await openOverview();
    const shareFile = jest.spyOn(services.sharer, 'shareFile').mockResolvedValue('cancelled');

    await pressButton('Export');
    await waitFor(() => expect(shareFile).toHaveBeenCalled());

    expect(services.fileStore.listPaths()).toEqual([shareFile.mock.lastCall[0].path]);
  });

  it('shares once after a double tap', async () => {
    const { services } = await openOverview();
    const button = await screen.findByRole('button', { name: 'Export' });

    fireEvent.press(button);
    fireEvent.press(button);

    await waitFor(() => expect(services.sharer.sharedFiles).not.toEqual([]));
    expect(services.fileStore.listPaths()).toHaveLength(1);
  });

  it('says when the disk is full', async () => {
    const { services } = await openOverview();
    services.fileStore.injectFailure({ operation: 'appendBase64', error: new DiskFullError('a') });

    await pressButton('Export');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });

  it('stops and names a missing image', async () => {
    const plan = { source: 'image', imageUri: 'images/deleted.png' } as const;
    const { services } = await openOverview(
      createProjectDocument({ plans: [createPlanDocument({ plan })] }),
    );

    await pressButton('Export');

    expect(await screen.findByText('The backup would be incomplete')).toBeOnTheScreen();
    expect(services.sharer.sharedFiles).toEqual([]);
  });
});
