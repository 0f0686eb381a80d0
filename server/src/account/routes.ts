import { userChanges, userSchema } from '@palace/domain';

import type { Api } from '../http/api';
import { changeUser, showUser } from './users';

export function accountRoutes(api: Api): void {
  const response = { 200: userSchema };

  api.get('/me', { schema: { response } }, async ({ caller }) => showUser(caller, caller.user));

  api.patch('/me', { schema: { body: userChanges, response } }, async ({ caller, body }) =>
    showUser(caller, await changeUser(caller, body)),
  );
}
