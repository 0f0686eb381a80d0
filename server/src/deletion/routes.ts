import { deletionInput, deletionOutlookSchema } from '@palace/domain';

import type { Api } from '../http/api';
import { closeAccount } from './closing';
import { showOutlook } from './holdings';

export function deletionRoutes(api: Api): void {
  api.get('/me/deletion', { schema: { response: { 200: deletionOutlookSchema } } }, ({ caller }) =>
    showOutlook(caller),
  );

  api.delete('/me', { schema: { body: deletionInput } }, async ({ caller, body }, reply) => {
    await closeAccount(caller, body);
    return reply.clearCookie(caller.config.cookieName, { path: '/' }).code(204).send();
  });
}
