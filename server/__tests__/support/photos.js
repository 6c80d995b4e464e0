import sharp from 'sharp';
import { createSheetDirectory } from '../../../test/support/sheets.js';

export function createImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Creates publishable sheets whose one photo row names `file`; photos/reef.jpg holds `bytes`. */
export function createPhotoSheets(bytes, { file = 'photos/reef.jpg', credit = 'Noa', rows } = {}) {
  const photos = [{ placeId: 'place-1', file, credit }];
  return createSheetDirectory({ ...rows, photos }, { 'photos/reef.jpg': bytes });
}
