import type { Person } from '@palace/domain';
import type { QueryObserverOptions } from '@tanstack/query-core';

import { urlOfBlob } from '@/platform/blob-url';

import { pictureQuery } from '../api/pictures';
import { unreachable } from '../api/problem';
import { request } from '../api/request';

/** Released like any other picture. */
export function portraitQuery(person?: Partial<Person>): QueryObserverOptions<string> {
  const path = person?.portraitPath ?? '';
  const picture = pictureQuery(person?.id ?? '', 'wall');
  return {
    ...picture,
    queryKey: [...picture.queryKey, path],
    queryFn: async () => urlOfBlob(await (await request('GET', path)).blob().catch(unreachable)),
    enabled: !!path,
  };
}
