import { findPhotoBytes } from '../database/photos.js';
import { parsePhotoFileName } from '../photos/photoUrls.js';
import { HttpError, requireDatabase } from './errors.js';

export async function registerPhotoRoutes(app, { pool }) {
  app.get('/photos/:fileName', async (request, reply) => {
    const photo = parsePhotoFileName(request.params.fileName);
    const bytes = photo && (await requireDatabase(findPhotoBytes(pool, photo)));
    if (!bytes) throw new HttpError(404, 'There is no such photo');

    reply.type('image/webp').header('cache-control', 'public, max-age=31536000, immutable');
    return bytes;
  });
}
