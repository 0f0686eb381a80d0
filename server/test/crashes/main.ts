// npm run test:crashes -- [ROUNDS] [SEED]
import { randomInt } from 'node:crypto';

import { crashRepeatedly } from './harness';

const [rounds = 10, seed = randomInt(1e6)] = process.argv.slice(2).map(Number);
if (!(rounds > 0 && Number.isInteger(seed))) throw new Error('ROUNDS and SEED must be numbers');
console.log(`${rounds} rounds, with seed ${seed}`);
console.log('Nothing was lost.', await crashRepeatedly(rounds, seed, console.log));
