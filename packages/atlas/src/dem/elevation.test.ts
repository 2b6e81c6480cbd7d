import type { Bbox } from '@switchback/core';
import { zipSync } from 'fflate';
import { writeArrayBuffer } from 'geotiff';
import { describe, expect, it } from 'vitest';
import { scratchFolder } from '../testing/scratch';
import { readElevation } from '.';

const { file, folder } = scratchFolder();
const ALPS: Bbox = [9.2, 47.2, 9.8, 47.8];
const SIDE = 11;

/** A plane that rises 100 m with each sample eastward and 10 m with each southward. */
const plane = Array.from({ length: SIDE * SIDE }, (_, i) => 100 * (i % SIDE) + 10 * Math.floor(i / SIDE));
const hgtOf = (heights: number[]): Buffer => Buffer.from(new Int16Array(heights).buffer).swap16();

function geoTiff(model: number): Uint8Array {
  const tags = {
    width: SIDE,
    height: SIDE,
    ModelPixelScale: [0.1, 0.1, 0],
    ModelTiepoint: [0, 0, 0, 8.95, 48.05, 0],
    GTModelTypeGeoKey: model,
    GeographicTypeGeoKey: 4326,
  };
  return new Uint8Array(writeArrayBuffer(new Float32Array(plane), tags));
}

describe('elevation', () => {
  it.each([
    ['N47E009.hgt', hgtOf(plane)],
    ['N47E009.hgt.zip', zipSync({ 'N47E009.hgt': hgtOf(plane) })],
    ['alps.tif', geoTiff(2)],
  ])('is read from %s, between its samples too', async (name, content) => {
    const { metresAt } = await readElevation(file(name, content), ALPS);
    expect(metresAt(9.45, 47.7)).toBeCloseTo(480, 2);
    expect(metresAt(12, 47.5)).toBeNaN();
  });

  it('places a tile south and west of zero', async () => {
    const { metresAt } = await readElevation(file('S34W071.hgt', hgtOf(plane)), [-71, -34, -70, -33]);
    expect(metresAt(-70.5, -33.2)).toBeCloseTo(520);
  });

  it('fills a void from the ground around it', async () => {
    const holed = plane.map((metres, i) => ([59, 60, 61].includes(i) ? -32_768 : metres));
    const { metresAt } = await readElevation(file('N47E009.hgt', hgtOf(holed)), ALPS);
    expect(metresAt(9.5, 47.5)).toBeCloseTo(550, 0);
  });

  it('is unknown with no tiles, or with tiles of somewhere else', async () => {
    for (const path of [undefined, file('N10E100.hgt', hgtOf(plane))]) {
      const { hasData, metresAt } = await readElevation(path, ALPS);
      expect([hasData, metresAt(9.5, 47.5)]).toEqual([false, NaN]);
    }
  });

  it.each([
    [file('N47E009.hgt', hgtOf(plane).subarray(0, 100)), 'cut short'],
    [file('alps.hgt', hgtOf(plane)), 'does not say where it lies'],
    [file('utm.tif', geoTiff(1)), 'not in degrees'],
    [folder(), 'no elevation tiles'],
  ])('names what is wrong with bad input %#', async (path, cause) => {
    await expect(readElevation(path, ALPS)).rejects.toThrow(cause);
  });
});
