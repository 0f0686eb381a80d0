import { exportPermits } from '../access/exporting';
import { showUser } from '../account/users';
import { isoTime } from '../infra/clock';
import { listPasskeys } from '../passkeys/keeping';
import type { Caller } from '../services';
import { interviews, people, relations } from './family-records';
import { memories } from './memory-records';
import type { Packing } from './packing';
import { legacyPlans, palaces, rooms, visitors, wings } from './palace-records';
import type { Records, Section, Source } from './sections';

/** Raise it, and say so in docs/export.md, when a field goes or changes its meaning. */
const FORMAT_VERSION = 1;

const OF_EVERY_PALACE = { palaces, memories };
/** They follow the memories, so that a room or a person added meanwhile is there to be referred to. */
const OF_OWN_PALACES = { interviews, relations, people, visitors, rooms, wings, legacyPlans };

async function sourcesOf(caller: Caller, packing: Packing): Promise<Source[]> {
  return (await exportPermits(caller)).map(permit => {
    const { palace, key, role } = permit;
    if (!role)
      return { ...permit, packing, name: null, folder: packing.ownFolder('', 'elsewhere') };
    const { name = '' } = packing.open(key, 'palaces', palace);
    return { ...permit, packing, name, folder: packing.folder('', palace.id, name) };
  });
}

async function* list(name: string, records: Records): AsyncGenerator<Buffer> {
  let comma = '';
  yield Buffer.from(`,\n"${name}": [`);
  for await (const record of records) {
    yield Buffer.from(`${comma}\n${JSON.stringify(record)}`);
    comma = ',';
  }
  yield Buffer.from('\n]');
}

/** Writes a record a line, so that the stories are never all in memory, and fills `packing` meanwhile. */
export async function* palaceJson(caller: Caller, packing: Packing): AsyncGenerator<Buffer> {
  async function* lists(sections: Record<string, Section>, sources: Source[]) {
    async function* across(section: Section) {
      for (const source of sources) yield* section(caller, source);
    }
    for (const [name, section] of Object.entries(sections)) yield* list(name, across(section));
  }

  const sources = await sourcesOf(caller, packing);
  const opening = {
    format: 'family-memory-palace',
    formatVersion: FORMAT_VERSION,
    exportedAt: isoTime(caller.now()),
    account: { ...showUser(caller, caller.user), passkeys: await listPasskeys(caller) },
  };
  yield Buffer.from(JSON.stringify(opening).slice(0, -1));
  yield* lists(OF_EVERY_PALACE, sources);
  yield* lists(
    OF_OWN_PALACES,
    sources.filter(source => source.role === 'owner'),
  );
  yield* list(
    'files',
    packing.files.map(({ path, bytes, contentType, sha256, sentAs }) => ({
      path,
      bytes,
      contentType,
      sha256,
      sentAs,
    })),
  );
  yield* list('missing', packing.losses.values());
  yield Buffer.from('\n}\n');
}
