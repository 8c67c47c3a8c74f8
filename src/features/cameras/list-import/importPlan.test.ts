import fc from 'fast-check';
import Papa from 'papaparse';
import { planListImport } from '../../../../test/support/drivers/cameraLists';
import { cameraTemplateSchema } from '../../../core/model/cameraTemplate';
import { UserFacingError } from '../../../core/model/userFacingError';
import { computeMaxDistanceM } from '../../optics/pixelDensity';

const HEADER = 'Model;Resolution;Sensor;Focal length (mm);Field of view;Max. power;Type';

function planRows(...rows) {
  return planListImport([HEADER, ...rows].join('\n'));
}

async function readSpecification(row) {
  return (await planRows(row)).drafts[0].specification;
}

describe('a usable row', () => {
  it('keeps every stated value and marks only the bitrate as estimated', async () => {
    const specification = await readSpecification(
      'A;2688x1520;1/3" CMOS;2.8mm;H: 103, V: 55;12 VDC 5 W, PoE 6.5 W',
    );

    expect(specification).toMatchObject({
      model: 'A',
      resW: 2688,
      resH: 1520,
      sensorWidthMm: 5.38,
      fMm: 2.8,
      statedHfovDeg: 103,
      statedVfovDeg: 55,
      poeW: 6.5,
      estimatedValues: ['bitrate'],
    });
  });

  it.each([
    { angleDeg: 103, fMm: 2.99, recognitionM: 12 },
    { angleDeg: 30, fMm: 10.27, recognitionM: 41.1 },
  ])('estimates $fMm mm from $angleDeg°', async ({ angleDeg, fMm, recognitionM }) => {
    const specification = await readSpecification(`A;2688x1520;5.376 x 3.04 mm;;${angleDeg};6`);

    expect(specification).toMatchObject({ fMm, estimatedValues: ['focalLength', 'bitrate'] });
    expect(computeMaxDistanceM(specification, 125)).toBeCloseTo(recognitionM, 1);
  });

  it('reads two angles beside one varifocal lens as its ends', async () => {
    const { drafts } = await planRows('A;4MP;1/3";2.8-12mm;98 / 28');

    expect(drafts).toMatchObject([{ specification: { statedHfovDeg: 98, statedTeleHfovDeg: 28 } }]);
  });

  it('reads three digits after a decimal comma', async () => {
    const specification = await readSpecification('A;4MP;5,376 x 3,024 mm;2,800;103,125;12,950');

    expect(specification).toMatchObject({
      sensorWidthMm: 5.376,
      fMm: 2.8,
      statedHfovDeg: 103.125,
      poeW: 12.95,
    });
  });

  it('reads the sensor from a column of widths', async () => {
    const { drafts } = await planListImport(
      'Model,MP,Sensor height,Sensor width (mm),Lens\nA,2,3.15,5.6,4',
    );

    expect(drafts[0].specification.sensorWidthMm).toBe(5.6);
  });

  it("gives a very wide zoom lens of a multi-sensor camera one sensor's pixels", async () => {
    const specification = await readSpecification('A;4x2MP;;;152-113 per sensor');

    expect(specification.resW).toBe(1920);
  });

  it('takes a fisheye from the angle cell', async () => {
    const specification = await readSpecification('A;12MP;;;360 fisheye;;dome');

    expect(specification.cameraType).toBe('fisheye');
  });

  it('needs no angle beside a sensor and a focal length', async () => {
    const specification = await readSpecification('A;2MP;1/2.8";2.8-12mm');

    expect(specification).toMatchObject({ lensType: 'varifocal', fMinMm: 2.8, fMaxMm: 12 });
  });

  it('makes a range of angles a varifocal lens', async () => {
    const specification = await readSpecification('A;2MP;;;31-94');

    expect(specification).toMatchObject({
      lensType: 'varifocal',
      statedHfovDeg: 94,
      statedTeleHfovDeg: 31,
    });
  });

  it('uses the resolution of one sensor for an angle per sensor', async () => {
    expect((await readSpecification('A;32MP (4x8MP);;;100 per sensor')).resW).toBe(3840);
  });

  it.each([
    ['180 x 180;;', 'fisheye'],
    ['180 x 90;;', undefined],
    ['60-2;;PTZ dome', 'ptz'],
  ])('gives the angle and type %s the camera type %s', async (cells, cameraType) => {
    expect((await readSpecification(`A;8MP;;;${cells}`)).cameraType).toBe(cameraType);
  });

  it('reads pixel sizes and the vertical angle from columns of their own', async () => {
    const { drafts } = await planListImport(
      'Brand,Name,Image width,Image height,VFOV,HFOV\nAcme,A,2688,1520,55,103',
    );

    expect(drafts).toMatchObject([
      { name: 'Acme A', specification: { resW: 2688, statedHfovDeg: 103, statedVfovDeg: 55 } },
    ]);
  });
});

describe('lens options', () => {
  it('become one template each, the widest angle with the shortest lens', async () => {
    const { drafts } = await planRows('A;4MP;;4/2.8 mm;84 / 103');

    expect(drafts).toMatchObject([
      { name: 'A, 2.8 mm', specification: { statedHfovDeg: 103 } },
      { name: 'A, 4 mm', specification: { statedHfovDeg: 84 } },
    ]);
  });

  it('are told apart when they are separate rows of one model', async () => {
    const { drafts } = await planRows('A;4MP;;;103', 'A;4MP;;;84');

    expect(drafts.map(({ name }) => name)).toEqual(['A, 103°', 'A, 84°']);
  });

  it('are narrowed to the lens that the row is for', async () => {
    const { drafts } = await planRows('A;4MP;;4mm;103 (2.8mm) / 84 (4mm)');

    expect(drafts).toMatchObject([{ specification: { fMm: 4, statedHfovDeg: 84 } }]);
  });
});

describe('a skipped row', () => {
  it.each([
    [';4MP;;;103', 'noName'],
    ['Total;12MP;;;206', 'totalRow'],
    ['A;;;;103', 'noResolution'],
    ['A;4MP;;2.8mm;', 'noOptics'],
    ['A;4MP;;;130 diagonal', 'diagonalOnly'],
    ['A;4MP;;;355;;PTZ', 'panRange'],
    ['A;32MP;;;100 per sensor', 'combinedResolution'],
    ['A;160x120;;;50', 'resolutionOutOfRange'],
    ['A;4MP;;;939', 'opticsOutOfRange'],
    ['A;4MP;;;103;150 W', 'powerOutOfRange'],
    ['A;4MP;;;103;6;dome;surplus', 'extraCells'],
  ])('%s has the reason %s', async (row, reason) => {
    expect((await planRows(row)).skippedRows).toMatchObject([{ rowNumber: 2, reason }]);
  });

  it('is one whose column is diagonal by its name', async () => {
    const { skippedRows } = await planListImport('Model,MP,Diagonal FOV\nA,4,130');

    expect(skippedRows).toMatchObject([{ reason: 'diagonalOnly' }]);
  });

  it('is the second of two equal rows', async () => {
    const { skippedRows } = await planRows('A;4MP;;;103', 'a;4MP;;;103');

    expect(skippedRows).toMatchObject([{ rowNumber: 3, reason: 'repeated' }]);
  });

  it('is one whose cameras are already stored', async () => {
    const text = `${HEADER}\nA;4MP;;;103 / 84`;
    const { drafts } = await planListImport(text);

    expect(await planListImport(text, drafts)).toMatchObject({
      drafts: [],
      skippedRows: [{ reason: 'alreadyImported' }],
    });
  });
});

describe('arbitrary input', () => {
  const fragment = fc.constantFrom(
    ...'0 1 2.8 4 55 103 1920 99999 MP mm x H V D wide tele thermal pan 1/ " 4:3 W - / , ; : ( ) ± ° fisheye'.split(
      ' ',
    ),
    ' ',
  );
  const cell = fc.oneof(
    fc.constantFrom('4MP', '1/2.8"', '103', ''),
    fc.array(fragment, { maxLength: 12 }).map((fragments) => fragments.join('')),
    fc.string({ unit: 'grapheme' }),
  );
  const row = fc.tuple(fc.string({ minLength: 1 }), ...Array(6).fill(cell));

  it('yields only templates that the schema accepts', () =>
    fc.assert(
      fc.asyncProperty(fc.array(row, { minLength: 20, maxLength: 40 }), async (rows) => {
        const { drafts } = await planRows(Papa.unparse(rows, { delimiter: ';', quotes: true }));

        for (const draft of drafts) {
          expect(cameraTemplateSchema.safeParse({ ...draft, id: 'id' }).error).toBeUndefined();
        }
      }),
    ));

  it('fails only with a message for the user', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.oneof(cell, fc.constantFrom('\n', '\r', '"', ';', HEADER)), { size: 'medium' }),
        async (parts) => {
          const error = await planListImport(parts.join('')).then(
            () => undefined,
            (reason) => reason,
          );

          expect(error === undefined || error instanceof UserFacingError).toBe(true);
        },
      ),
    ));
});

it("skips a PTZ camera's pan and tilt range that is labelled as its view", async () => {
  const { skippedRows } = await planRows('A;1080p;;;360 horizontal / 113 vertical;;PTZ');

  expect(skippedRows).toMatchObject([{ reason: 'panRange' }]);
});
