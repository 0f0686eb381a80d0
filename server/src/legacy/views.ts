import type { LegacyPlan, Verification } from '@palace/domain';

import type { Estate } from '../access/legacy';
import { knownAs } from '../account/users';
import { timeOrNull } from '../infra/clock';
import { openRow } from '../infra/sealed-text';
import type { Services } from '../services';

const progressOf = (
  { mailer }: Services,
  { plan }: Estate,
): Omit<Verification, 'palaceName' | 'ownerName'> => ({
  id: plan.id,
  status: plan.status,
  confirmedAt: timeOrNull(plan.confirmedAt),
  disputeEndsAt: timeOrNull(plan.disputeEndsAt),
  delivery: mailer.delivery,
});

export const palaceNameOf = ({ named, key, palace }: Estate): string =>
  named.passedAs ?? openRow(key, 'palaces', palace).name;

export const showPlan = (services: Services, estate: Estate): LegacyPlan => ({
  ...progressOf(services, estate),
  palaceId: estate.palace.id,
  verifierEmail: estate.named.verifierEmail,
  heirEmails: estate.named.heirEmails,
});

export const showVerification = (services: Services, estate: Estate): Verification => ({
  ...progressOf(services, estate),
  palaceName: palaceNameOf(estate),
  ownerName: knownAs(openRow(services.keyring.serverKey, 'users', estate.owner)),
});
