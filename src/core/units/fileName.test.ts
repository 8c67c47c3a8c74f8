import { createFileName } from './fileName';

describe('createFileName', () => {
  it.each([
    ['Müller/Laden', 'Müller-Laden.pdf'],
    ['../../Shop', 'Shop.pdf'],
    ['Unit #4: 50% done?', 'Unit -4- 50- done.pdf'],
    ['///', 'Sightcone.pdf'],
  ])('turns %j into %j', (name, fileName) => {
    expect(createFileName(name, 'pdf')).toBe(fileName);
  });

  it('stays within the 255 bytes that file systems allow', () => {
    const fileName = createFileName('𠮷'.repeat(100), 'sightcone.zip');

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});
