// A photo is identified by the SHA-256 of the curator's file, so its URLs are known without
// resizing it, and a stored photo is never replaced.
const FILE_NAME = /^(?<hash>[0-9a-f]{64})(?<thumbnailSuffix>-thumbnail)?\.webp$/;
const URL_PREFIX = '/photos/';

export function createPhotoUrls(hash) {
  return {
    url: `${URL_PREFIX}${hash}.webp`,
    thumbnailUrl: `${URL_PREFIX}${hash}-thumbnail.webp`,
  };
}

/** Returns `{ hash, isThumbnail }`, or null when `fileName` is not a photo's. */
export function parsePhotoFileName(fileName) {
  const groups = FILE_NAME.exec(fileName)?.groups;
  return groups ? { hash: groups.hash, isThumbnail: Boolean(groups.thumbnailSuffix) } : null;
}

export function getPhotoHash(photo) {
  return parsePhotoFileName(photo.url.slice(URL_PREFIX.length)).hash;
}
