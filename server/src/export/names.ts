// Paths that unpack on Windows, macOS and Linux. Three folders and a file stay under 170 UTF-16
// units, which leaves 90 of Windows' 260 for the folder that they are unpacked in.

const FOLDER_MAX_UNITS = 28;
const STEM_MAX_UNITS = 52;

/** With the tilde of Windows' short names, and code points that APFS refuses. */
const FORBIDDEN = /[<>:"/\\|?*~\s\p{Cc}\p{Cs}\p{Co}\p{Cn}]+/gu;
/** All invisible marks but the joiners, which Persian and emoji need. */
const INVISIBLE = /(?![\u200c\u200d])\p{Cf}/gu;
const RESERVED = /^((con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)|__macosx$)/i;

const trimmed = (text: string): string =>
  text.replace(/^[ .\u200c\u200d]+|[ .\u200c\u200d]+$/g, '');

function cleaned(title: string, maxUnits: number): string {
  const whole = trimmed(title.replace(INVISIBLE, '').replace(FORBIDDEN, ' ').normalize('NFC'));
  const name = trimmed(whole.slice(0, maxUnits).replace(/\p{Cs}$/u, ''));
  return RESERVED.test(name) ? `_${name}` : name;
}

/** The same for any two names that some file system takes for one. */
const folded = (path: string): string =>
  path
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKD')
    .toLowerCase()
    .toUpperCase()
    .normalize('NFKD');

/** Gives out each path once. A folder's path ends in a slash, and the top is ''. */
export class ArchiveNames {
  /** For each path that is taken, the last number that was added to it. */
  private readonly taken: Map<string, number>;

  constructor(private readonly untitled: string, ownFiles: string[]) {
    this.taken = new Map(ownFiles.map(name => [folded(name), 1]));
  }

  folder(parent: string, title: string): string {
    return `${this.claim(parent, cleaned(title, FOLDER_MAX_UNITS), '')}/`;
  }

  file(folder: string, title: string, extension: string): string {
    return this.claim(folder, cleaned(title, STEM_MAX_UNITS), `.${extension}`);
  }

  private claim(parent: string, name: string, ending: string): string {
    const stem = parent + (name || this.untitled);
    const wanted = folded(stem + ending);
    let number = this.taken.get(wanted) ?? 1;
    let path = stem + ending;
    while (this.taken.has(folded(path))) path = `${stem} (${++number})${ending}`;
    this.taken.set(folded(path), 1).set(wanted, number);
    return path;
  }
}
