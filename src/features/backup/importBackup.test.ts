import { strToU8, zipSync } from 'fflate';
import { createCipheriv } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createBackupJson } from '../../../test/support/data/backupJson';
import { createHeadEnd } from '../../../test/support/data/factories';
import { createPngBytes } from '../../../test/support/data/pngBytes';
import { loadSkia } from '../../../test/support/services/skia';
import { createBackupZip, createStorage } from '../../../test/support/drivers/storage';
import { createImage } from '../../../test/support/data/testImages';

const ZEROS = Buffer.alloc(16);
const IMAGES = { 'images/plan-1.png': createPngBytes() };
const JSON_TEXT = JSON.stringify(createBackupJson(), null, 2);
const ENTRIES = { 'project.json': strToU8(JSON_TEXT), ...IMAGES };

async function importDocument(bytes: Uint8Array) {
  return (await createStorage()).importDocument(bytes);
}

describe('backups from other tools', () => {
  it.each([
    ['stored entries', zipSync(ENTRIES, { level: 0 })],
    ['deflated entries', zipSync(ENTRIES, { level: 9 })],
    ['an enclosing directory', zipSync({ Café: ENTRIES })],
    [
      'macOS metadata',
      zipSync({
        Shop: { ...ENTRIES, '.DS_Store': strToU8('x') },
        __MACOSX: { 'Shop/._project.json': strToU8('x') },
      }),
    ],
    [
      'backslashes in names',
      zipSync({ 'project.json': ENTRIES['project.json'], 'images\\plan-1.png': createPngBytes() }),
    ],
    [
      'a BOM and CRLF',
      zipSync({ ...IMAGES, 'project.json': strToU8(`\ufeff${JSON_TEXT.replace(/\n/g, '\r\n')}`) }),
    ],
    ['Zip64 records from Info-ZIP', readFileSync('test/fixtures/zip64.zip')],
    ['data descriptors from the jar tool', readFileSync('test/fixtures/data-descriptors.zip')],
  ])('imports a zip with %s', async (_, bytes) => {
    const { repairs, project, plans } = await importDocument(bytes);

    expect(repairs).toEqual([]);
    expect(project.name).toBe('Café');
    expect(plans).toMatchObject([
      { plan: { source: 'image' }, routes: [{ cameraId: plans[0].cameras[0].id }] },
    ]);
  });

  it.each([
    ['compresses well', Buffer.alloc(3_000_000, 'plan')],
    ['does not compress', createCipheriv('aes-128-ctr', ZEROS, ZEROS).update(Buffer.alloc(2e6))],
  ])('restores a deflated image of several chunks that %s', async (_, body) => {
    const storage = await createStorage();
    const image = createPngBytes({ body });

    const { plans } = await storage.importDocument(
      createBackupZip(createBackupJson(), { 'images/plan-1.png': [image, { level: 1 }] }),
    );

    expect(Buffer.compare(storage.fileStore.getBytes(plans[0].plan.imageUri), image)).toBe(0);
  });

  it('strips the metadata of an image', async () => {
    const storage = await createStorage({ skia: await loadSkia() });
    const image = Buffer.concat([await createImage(), Buffer.from('Exif\0\0GPS position')]);

    const { plans } = await storage.importDocument(
      createBackupZip(createBackupJson(), { 'images/plan-1.png': image }),
    );

    const storedImage = storage.fileStore.getBytes(plans[0].plan.imageUri);
    expect(Buffer.from(storedImage).includes('GPS position')).toBe(false);
  });
});

describe('repairs', () => {
  it.each([
    ['missing', {}],
    ['not an image', { 'images/plan-1.png': strToU8('text') }],
    ['truncated', { 'images/plan-1.png': createPngBytes().slice(0, -6) }],
  ])('turns a plan whose image is %s into a grid of the same size and scale', async (_, images) => {
    const { repairs, plans } = await importDocument(createBackupZip(createBackupJson(), images));

    expect(repairs).toEqual([expect.stringContaining('“Ground floor”')]);
    expect(plans[0].plan).toMatchObject({ source: 'grid', widthPx: 800, pxPerMetre: 40 });
    expect(plans[0].plan.imageUri).toBeUndefined();
  });

  it('leaves an uncalibrated plan without its image uncalibrated', async () => {
    const json = createBackupJson();
    json.plans[0].pxPerMetre = null;

    const { plans } = await importDocument(createBackupZip(json));

    expect(plans[0].plan.pxPerMetre).toBeUndefined();
  });

  it("treats an imageUri that names one of the app's own files as missing", async () => {
    const storage = await createStorage();
    storage.fileStore.files.set('images/plan-1.png', createPngBytes());

    const { plans } = await storage.importDocument(createBackupZip(createBackupJson()));

    expect(plans[0].plan.imageUri).toBeUndefined();
  });

  it('never uses an entry name as a path', async () => {
    const json = createBackupJson();
    json.plans[0].imageUri = '../../plan.png';

    const { plans } = await importDocument(
      createBackupZip(json, { '../../plan.png': createPngBytes() }),
    );

    expect(plans[0].plan.imageUri).toMatch(/^images\/[\w-]{36}\.png$/);
  });

  it('unassigns a route whose camera is not in the file', async () => {
    const json = { ...createBackupJson(), cameras: [] };

    const { repairs, plans } = await importDocument(createBackupZip(json, IMAGES));

    expect(plans[0].routes).toMatchObject([{ cameraId: null }]);
    expect(repairs).toEqual(['Unassigned 1 cable whose camera is not in the file.']);
  });

  it('reports an entity whose plan is not in the file', async () => {
    const json = createBackupJson();
    json.labels[0].planId = 'unknown';

    const { repairs } = await importDocument(createBackupZip(json, IMAGES));

    expect(repairs).toEqual(['Left out 1 label whose plan is not in the file.']);
  });

  it('opens a cycle of upstream head-ends at one link', async () => {
    const headEnds = [
      createHeadEnd({ id: 'a', planId: '1', label: 'A', upstreamHeadEndId: 'b' }),
      createHeadEnd({ id: 'b', planId: '1', label: 'B', upstreamHeadEndId: 'a' }),
    ];

    const { repairs } = await importDocument(
      createBackupZip({ ...createBackupJson(), headEnds }, IMAGES),
    );

    expect(repairs).toEqual([
      'Disconnected “B” from its upstream head-end, which led back to itself.',
    ]);
  });
});
