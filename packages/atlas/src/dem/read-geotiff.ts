import type { Bbox } from '@switchback/core';
import type { HeightGrid } from './height-grid';

const GEOGRAPHIC_MODEL = 2;
const PIXEL_IS_POINT = 2;
const LOWEST_GROUND_M = -11_000;

/** The part of a GeoTIFF that lies in `bbox`. */
export async function readGeoTiff(path: string, [west, south, east, north]: Bbox): Promise<HeightGrid[]> {
  const tiff = await (await import('geotiff')).fromFile(path);
  try {
    const image = await tiff.getImage();
    const keys = image.getGeoKeys();
    if (keys?.GTModelTypeGeoKey !== GEOGRAPHIC_MODEL) {
      throw new Error(
        'it is not in degrees of longitude and latitude. Convert it with gdalwarp -t_srs EPSG:4326',
      );
    }
    const [originLon, originLat] = image.getOrigin() as [number, number];
    const [lonStep, latStep] = image.getResolution().map(Math.abs) as [number, number];
    const left = Math.max(0, Math.floor((west - originLon) / lonStep));
    const top = Math.max(0, Math.floor((originLat - north) / latStep));
    const width = Math.min(image.getWidth(), Math.ceil((east - originLon) / lonStep)) - left;
    const height = Math.min(image.getHeight(), Math.ceil((originLat - south) / latStep)) - top;
    if (width < 2 || height < 2) return [];

    const raster = await image.readRasters({
      window: [left, top, left + width, top + height],
      samples: [0],
      interleave: true,
    });
    const noData = image.getGDALNoData();
    const metres = Float32Array.from(raster as ArrayLike<number>, (value) =>
      value === noData || value < LOWEST_GROUND_M ? NaN : value,
    );
    const inset = keys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;
    return [
      {
        west: originLon + (left + inset) * lonStep,
        north: originLat - (top + inset) * latStep,
        lonStep,
        latStep,
        width,
        height,
        metres,
      },
    ];
  } finally {
    await tiff.close();
  }
}
