import {
  declarationInput,
  legacyPlanInput,
  legacyPlanSchema,
  verificationSchema,
} from '@palace/domain';

import { asVerifier, findEstate } from '../access/legacy';
import { type Api, params } from '../http/api';
import { transact } from '../services';
import { stopHandovers } from './objecting';
import { cancelPlan, listPlans, savePlan } from './planning';
import { confirmPassing, listVerifications } from './verifying';
import { showVerification } from './views';

function verifierRoutes(api: Api): void {
  const response = { 200: verificationSchema };

  api.get(
    '/verifications',
    { schema: { response: { 200: verificationSchema.array() } } },
    ({ caller }) => listVerifications(caller),
  );
  api.get(
    '/verifications/:id',
    { schema: { params, response } },
    async ({ caller, params: { id } }) =>
      showVerification(caller, asVerifier(caller, await findEstate(caller, id))),
  );
  api.post(
    '/verifications/:id/confirm',
    { schema: { params, body: declarationInput, response } },
    ({ caller, params: { id } }) => confirmPassing(caller, id),
  );
}

export function legacyRoutes(api: Api): void {
  const response = { 200: legacyPlanSchema };

  api.get(
    '/legacy-plans',
    { schema: { response: { 200: legacyPlanSchema.array() } } },
    ({ caller }) => listPlans(caller),
  );
  api.put(
    '/palaces/:id/legacy-plan',
    { schema: { params, body: legacyPlanInput, response } },
    ({ caller, params: { id }, body }) => savePlan(caller, id, body),
  );
  api.delete(
    '/palaces/:id/legacy-plan',
    { schema: { params, response } },
    ({ caller, params: { id } }) => cancelPlan(caller, id),
  );
  api.post('/me/still-here', async ({ caller }, reply) => {
    await transact(caller, inside => stopHandovers(inside, inside.user.id));
    return reply.code(204).send();
  });
  verifierRoutes(api);
}
