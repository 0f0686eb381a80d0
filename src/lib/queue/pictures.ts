import type { Memory } from '@palace/domain';

import { pictureQuery } from '../api/pictures';
import { queryClient } from '../api/query-client';
import { queueStore } from './store';

/** Where a local copy is on show, the real picture is fetched before it takes over. */
export async function fetchShownPictures({ id, mediaType, pictureVersion }: Memory): Promise<void> {
  const file = queueStore.getState().jobs[id]?.file;
  const local = file && queryClient.getQueryData(pictureQuery(id, 'wall', -file.heldAt).queryKey);
  // A video's poster may take minutes.
  if (local && mediaType === 'photo')
    await queryClient.prefetchQuery({ ...pictureQuery(id, 'wall', pictureVersion), retry: false });
}
