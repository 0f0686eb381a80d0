import { describe, expect, test } from 'vitest';

import { stepLegacy } from './legacy-states';

const DAY_MS = 86_400_000;
const day = days => days * DAY_MS;
const state = (status, confirmedAt = null, disputeEndsAt = null) => ({
  status,
  confirmedAt,
  disputeEndsAt,
});

const STATES = {
  draft: state('draft'),
  active: state('active'),
  cancelled: state('cancelled'),
  untold: state('confirmed', day(1)),
  counting: state('confirmed', day(1), day(31)),
  transferred: state('transferred', day(1), day(31)),
};
const { draft, active, cancelled, untold, counting, transferred } = STATES;

const untilTransferred = next => ({
  draft: next,
  active: next,
  cancelled: next,
  untold: next,
  counting: next,
});

/** The action, who may do it, and what each state becomes. All else is refused. */
const TABLE = [
  [{ type: 'save', hasVerifier: true, heirCount: 1 }, 'owner', untilTransferred(active)],
  [{ type: 'save', hasVerifier: true, heirCount: 0 }, 'owner', untilTransferred(draft)],
  [{ type: 'save', hasVerifier: false, heirCount: 2 }, 'owner', untilTransferred(draft)],
  [{ type: 'cancel' }, 'owner', untilTransferred(cancelled)],
  [{ type: 'object' }, 'owner', { untold: active, counting: active }],
  [
    { type: 'confirm', at: day(5) },
    'verifier',
    { active: state('confirmed', day(5)), untold, counting },
  ],
  [
    { type: 'warn', at: day(5) },
    'server',
    { untold: state('confirmed', day(1), day(35)), counting },
  ],
  [
    { type: 'resume', downSince: day(30), at: day(40) },
    'server',
    { counting: state('confirmed', day(1), day(41)) },
  ],
  [{ type: 'hand-over', at: day(31) - 1 }, 'server', {}],
  [{ type: 'hand-over', at: day(31) }, 'server', { counting: transferred }],
];

describe.each(TABLE)('%o', (action, actor, outcomes) => {
  test.each(['owner', 'verifier', 'heir', 'server'])('by the %s, in every state', role => {
    for (const [name, before] of Object.entries(STATES))
      expect(stepLegacy(before, action, role), name).toEqual(
        (role === actor && outcomes[name]) || null,
      );
  });
});

test.each([
  [2, 20, 31],
  [2, 24, 31],
  [2, 26, 33],
  [2, 400, 407],
  [28, 29, 32],
  [30.5, 35, 35.5],
])('an outage from day %d to day %d makes day %d the last', (from, to, last) => {
  const outage = { type: 'resume', downSince: day(from), at: day(to) };
  expect(stepLegacy(counting, outage, 'server').disputeEndsAt).toBe(day(last));
});
