import { parseAst } from 'rolldown/parseAst';

const names = text => text.trim().split(/\s+/);

/** Newer than both engines. A leading dot marks a method, whatever it is called on. */
const TOO_NEW = names(`
  .toSorted .getOrInsert .getOrInsertComputed .transferToFixedLength .toBase64 .toHex
  Array.fromAsync Map.groupBy Object.groupBy Math.sumPrecise Math.f16round RegExp.escape
  Uint8Array.fromBase64 Uint8Array.fromHex Float16Array Iterator DisposableStack Temporal
  AbortSignal.any AbortSignal.timeout URL.canParse URL.parse Response.json Intl.DurationFormat
  CompressionStream DecompressionStream SharedArrayBuffer Atomics
`);

/**
 * From Hermes 250829098's lib/VM/JSLib and doc/IntlAPIs.md, and React Native's Libraries/Core.
 * URL exists, but is a few patterns that misread most addresses.
 */
export const HERMES_LACKS = [
  ...TOO_NEW,
  ...names(`
    Intl.DisplayNames Intl.ListFormat Intl.Locale Intl.PluralRules Intl.RelativeTimeFormat
    Intl.Segmenter Intl.supportedValuesOf .formatRange .formatToParts .throwIfAborted
    URL crypto structuredClone TextDecoder FinalizationRegistry WebAssembly Buffer
    ReadableStream WritableStream TransformStream MessageChannel BroadcastChannel Worker
    DOMParser indexedDB localStorage sessionStorage
  `),
];

/** From MDN's tables, for the lowest iOS that the app runs on. */
export const SAFARI_15_LACKS = [
  ...TOO_NEW,
  ...names(`
    .toReversed .toSpliced .isWellFormed .toWellFormed .symmetricDifference .isSubsetOf
    .isSupersetOf .isDisjointFrom .roundRect .checkVisibility .transferToImageBitmap
    Promise.try Promise.withResolvers Error.isError
    OffscreenCanvas VideoFrame requestIdleCallback scheduler lookbehind
  `),
];

const GLOBAL_OBJECTS = ['globalThis', 'global', 'window', 'self'];
const ITERATOR_HELPERS = names('map filter flatMap reduce some every find take drop toArray');

/** `Intl` for both `Intl` and `globalThis.Intl`. */
function globalName(node) {
  if (node.type === 'Identifier') return node.name;
  if (node.type === 'MemberExpression' && GLOBAL_OBJECTS.includes(node.object.name))
    return node.property.name;
}

/** As in `map.values().filter(…)`. Object.values(x) has an argument, and gives an array. */
const callsIteratorHelper = ({ object, property }) =>
  ITERATOR_HELPERS.includes(property.name) &&
  object.type === 'CallExpression' &&
  object.arguments.length === 0 &&
  ['keys', 'values', 'entries'].includes(object.callee.property?.name);

/** The built-ins that one node may call, construct or read from. Testing for one is no use of it. */
function usedBy(node) {
  if (node.regex) return /\(\?<[=!]/.test(node.regex.pattern) ? ['lookbehind'] : [];
  if (node.type === 'NewExpression' || node.type === 'CallExpression')
    return [globalName(node.callee)];
  if (node.type !== 'MemberExpression' || node.computed) return [];
  const owner = globalName(node.object);
  const { name } = node.property;
  return [owner, `${owner}.${name}`, `.${name}`, callsIteratorHelper(node) && 'Iterator'];
}

/** Where a script uses one of the lacking names. It goes by names, and knows no scopes or types. */
export function usesOf(lacking, code) {
  const wanted = new Set(lacking);
  const uses = [];
  const waiting = [parseAst(code, { sourceType: 'script' })];
  while (waiting.length) {
    const node = waiting.pop();
    for (const name of usedBy(node)) if (wanted.has(name)) uses.push({ name, offset: node.start });
    for (const child of Object.values(node))
      if (child && typeof child === 'object') waiting.push(child);
  }
  return uses;
}
