import sharp from 'sharp';
import { findPhotoBytes } from '../src/database/photos.js';
import { getPhotoHash } from '../src/photos/photoUrls.js';
import { createImage, createPhotoSheets } from './support/photos.js';
import { setUpPublishingFixture } from './support/publishingFixture.js';

const fixture = setUpPublishingFixture();

async function publishPhoto(bytes, options) {
  await fixture.publishPath(await createPhotoSheets(await bytes, options));
  return (await fixture.getCatalog()).photos[0];
}

async function readMetadata(photo, { isThumbnail } = {}) {
  const bytes = await findPhotoBytes(fixture.pool, { hash: getPhotoHash(photo), isThumbnail });
  return sharp(bytes).metadata();
}

test.each([
  ['image', 1600],
  ['thumbnail', 640],
])('resizes the %s to %i pixels', async (variant, width) => {
  const photo = await publishPhoto(createImage({ width: 3200, height: 1600 }).jpeg().toBuffer());

  const metadata = await readMetadata(photo, { isThumbnail: variant === 'thumbnail' });

  expect(metadata).toMatchObject({ format: 'webp', width, height: width / 2 });
});

test('strips the metadata', async () => {
  const exif = { IFD0: { Artist: 'Noa' }, IFD3: { GPSLatitude: '22/1 4/1 0/1' } };

  const photo = await publishPhoto(createImage().withExif(exif).jpeg().toBuffer());

  expect(await readMetadata(photo)).not.toHaveProperty('exif');
});

test('turns a photo upright by its orientation tag', async () => {
  const image = createImage({ width: 64, height: 48 }).withMetadata({ orientation: 6 });

  const photo = await publishPhoto(image.jpeg().toBuffer());

  expect(await readMetadata(photo)).toMatchObject({ width: 48, height: 64 });
});

test('gives a replaced file a new URL', async () => {
  const firstPhoto = await publishPhoto(createImage({ width: 64 }).jpeg().toBuffer());

  const secondPhoto = await publishPhoto(createImage({ width: 65 }).jpeg().toBuffer());

  expect(secondPhoto.url).not.toBe(firstPhoto.url);
});

test.each([
  ['a missing file', { file: 'photos/river.jpg' }, 'there is no file'],
  ['a file outside the directory', { file: '../reef.jpg' }, 'inside the directory'],
  ['a file that is no image', { file: 'places.csv' }, 'unsupported image format'],
  ['a blank credit', { credit: '' }, 'column credit, value "": The cell must not be blank'],
])('refuses %s', async (_, options, expectedCause) => {
  const publishing = publishPhoto(createImage().jpeg().toBuffer(), options);

  await expect(publishing).rejects.toThrow(expectedCause);
});

test('names the row of a truncated photo', async () => {
  const bytes = await createImage({ width: 2000, height: 2000 }).jpeg().toBuffer();

  await expect(publishPhoto(bytes.subarray(0, bytes.length / 2))).rejects.toThrow(
    'photos.csv, row 2, column file, value "photos/reef.jpg": Cannot read the photo',
  );
});
