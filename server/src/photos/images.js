import sharp from 'sharp';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'tiff', 'heif'];
const INPUT_OPTIONS = { limitInputPixels: 200_000_000 };
const IMAGE_EDGE_PX = 1600;
const THUMBNAIL_EDGE_PX = 640;

export const PHOTO_CONCURRENCY = 4;

/** Reads only the header of `bytes`, and throws unless it is a photo's. */
export async function assertPhotoFormat(bytes) {
  const { format } = await sharp(bytes, INPUT_OPTIONS).metadata();
  if (!PHOTO_FORMATS.includes(format)) {
    throw new Error(`the format is ${format}; expected JPEG, PNG, WebP, TIFF or AVIF`);
  }
}

/** Returns upright WebP `image` and `thumbnail` bytes. sharp writes no metadata unless asked to. */
export async function resizePhoto(bytes) {
  const [image, thumbnail] = await Promise.all(
    [IMAGE_EDGE_PX, THUMBNAIL_EDGE_PX].map((edge) =>
      sharp(bytes, INPUT_OPTIONS)
        .autoOrient()
        .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
        .webp({ quality: 80 })
        .toBuffer(),
    ),
  );
  return { image, thumbnail };
}
