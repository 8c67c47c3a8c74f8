import { planListImport } from '../../../../test/support/drivers/cameraLists';
import { FakeFileStore } from '../../../../test/support/services/FakeFileStore';
import { LIMITS } from '../../../core/model/limits';
import { writeBytes } from '../../../core/services/fileBytes';
import { readCsvTable } from './csvTable';

const CLEAN_LIST = 'Model,Resolution,Sensor,Lens\nDôme A,4MP,"1/2.8""",2.8mm\n';

async function readTable(bytes, sizeBytes = bytes.length) {
  const fileStore = new FakeFileStore();
  await writeBytes(fileStore, 'temporary/list.csv', bytes);
  return readCsvTable(fileStore, { path: 'temporary/list.csv', name: 'list.csv', sizeBytes });
}

function expectRefusal(promise, messagePart) {
  return expect(promise).rejects.toMatchObject({
    userMessage: expect.stringContaining(messagePart),
  });
}

describe('the form of the file', () => {
  it.each([
    ['semicolons and decimal commas', 'Model;Resolution;Sensor;Lens\nDôme A;4MP;1/2,8";2,8mm'],
    ['tabs', 'Model\tResolution\tSensor\tLens\nDôme A\t4MP\t1/2.8"\t2.8mm'],
    ['a BOM and CRLF', `\ufeff${CLEAN_LIST.replace(/\n/g, '\r\n')}`],
    ['title rows', `Price list, spring, all regions, net, ex works\nCamera\n\n${CLEAN_LIST}`],
    ['blank rows', CLEAN_LIST.replace(/\n/g, '\n\n,,,\n')],
    ['other letter case', 'MODEL,resolution,SENSOR,lens\nDôme A,4mp,1/2.8",2.8MM'],
  ])('makes no difference with %s', async (_, text) => {
    const expected = await planListImport(CLEAN_LIST);

    expect((await planListImport(text)).drafts).toEqual([expected.drafts[0]]);
  });
});

describe('readCsvTable', () => {
  it('numbers rows as a spreadsheet does, across multi-line cells and parsing steps', async () => {
    const text = `Title\nModel,MP\n${'"two\nlines",2\n\n'.repeat(2500)}last,4`;

    const { rows } = await readTable(Buffer.from(text));

    expect(rows.slice(2500)).toEqual([{ rowNumber: 5003, cells: ['last', '4'] }]);
  });

  it('names the row of an unclosed quotation mark', () =>
    expectRefusal(
      readTable(Buffer.from('Model,MP\nA,2\n"B,4\nC,8')),
      'Row 3 has a misplaced or unclosed',
    ));

  it.each(['latin1', 'utf16le'])('refuses %s and names the format to save', (encoding) =>
    expectRefusal(readTable(Buffer.from(CLEAN_LIST, encoding)), 'CSV UTF-8'),
  );

  it('refuses an empty file', () => expectRefusal(readTable(Buffer.from('\n')), 'empty'));

  it('refuses a header without rows', () =>
    expectRefusal(readTable(Buffer.from('Model,MP\n')), 'no cameras'));

  it('refuses a large file by its size alone', () =>
    expectRefusal(readTable(Buffer.from(CLEAN_LIST), 31_000_000), '30 MB'));

  it('accepts exactly the row limit', async () => {
    const { rows } = await readTable(
      Buffer.from(`Model,MP\n${'A,2\n'.repeat(LIMITS.csvRowCount)}`),
    );

    expect(rows.length).toBe(LIMITS.csvRowCount);
  });

  it('refuses one row more than the limit', () =>
    expectRefusal(
      readTable(Buffer.from(`Model,MP\n${'A,2\n'.repeat(LIMITS.csvRowCount + 1)}`)),
      'more than 100000 rows',
    ));
});
