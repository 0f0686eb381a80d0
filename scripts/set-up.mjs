// Usage: node scripts/set-up.mjs [chromium] [ffmpeg | ffmpeg-if-possible] [sqlite] [server] [scene] [web]
import { exitOnFailure } from './lib/commands.mjs';
import { setUp } from './lib/needs.mjs';

await exitOnFailure(() => setUp(process.argv.slice(2)));
