import type { LegacyPlan, LegacyPlanInput, Verification } from '@palace/domain';

import { palacesQuery, type Query } from '../api/queries';
import { queryClient } from '../api/query-client';
import { request, requestJson, route } from '../api/request';

export const legacyPlansQuery: Query<LegacyPlan[]> = {
  queryKey: ['legacy-plans'],
  queryFn: () => requestJson('GET', '/legacy-plans'),
};

export const verificationsQuery: Query<Verification[]> = {
  queryKey: ['verifications'],
  queryFn: () => requestJson('GET', '/verifications'),
};

export const verificationQuery = (planId: string): Query<Verification> => ({
  queryKey: ['verifications', planId],
  queryFn: () => requestJson('GET', route`/verifications/${planId}`),
});

/** Whatever an owner does here may stop a handover, which the palace's status shows too. */
async function refreshingAfter<Reply>(change: Promise<Reply>): Promise<Reply> {
  const reply = await change;
  await Promise.all(
    [legacyPlansQuery, palacesQuery].map(({ queryKey }) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
  return reply;
}

export const saveLegacyPlan = (palaceId: string, input: LegacyPlanInput): Promise<LegacyPlan> =>
  refreshingAfter(requestJson('PUT', route`/palaces/${palaceId}/legacy-plan`, input));

export const cancelLegacyPlan = (palaceId: string): Promise<LegacyPlan> =>
  refreshingAfter(requestJson('DELETE', route`/palaces/${palaceId}/legacy-plan`));

export const sayStillHere = (): Promise<Response> =>
  refreshingAfter(request('POST', '/me/still-here'));

export async function declarePassing(planId: string): Promise<void> {
  await request('POST', route`/verifications/${planId}/confirm`, { declaration: true });
  await queryClient.invalidateQueries({ queryKey: verificationsQuery.queryKey });
}
