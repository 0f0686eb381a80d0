import { tusHeaders } from '../client';
import { photo, type Rows } from './home';

export const media: Rows = {
  adding: {
    'POST /media/upload-intent': h => [
      '/media/upload-intent',
      { palaceId: h.palace.id, type: 'photo', bytes: 9, fileName: 'a.jpg' },
    ],
    'POST /media/duplicates': h => [
      '/media/duplicates',
      { palaceId: h.palace.id, files: [{ bytes: photo.length }] },
    ],
  },
  hung: {
    'HEAD /media/uploads/:id': h => [h.openUrl, undefined, tusHeaders()],
    'PATCH /media/uploads/:id': h => [h.openUrl, photo, tusHeaders()],
    'DELETE /media/uploads/:id': h => [h.openUrl, undefined, { 'tus-resumable': '1.0.0' }],
  },
};
