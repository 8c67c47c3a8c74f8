import { readSensor } from './sensorCell';

describe('readSensor', () => {
  it.each([
    ['1/2.8" CMOS', 5.57],
    ['1/2,8” Progressive Scan', 5.57],
    ['2x 1/3.0-inch', 5.38],
    ['1" CMOS', 13.13],
    ['5.6 x 3.15 mm', 5.6],
  ])('reads %s as %d mm wide', (cell, widthMm) => {
    expect(readSensor(cell, 16 / 9)).toMatchObject({ widthMm, isEstimated: false });
  });

  it('chooses the 4:3 preset for a 4:3 resolution', () => {
    expect(readSensor('1/2.8"', 4 / 3).widthMm).toBe(5.18);
  });

  it('scales a format without a preset from the nearest one', () => {
    expect(readSensor('1/1.7"', 16 / 9)).toEqual({
      widthMm: expect.closeTo(8.13, 2),
      isEstimated: true,
    });
  });

  it('reads nothing from a cell without a size', () => {
    expect(readSensor('5 MP CMOS', 16 / 9)).toBeUndefined();
  });
});
