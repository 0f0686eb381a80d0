// These files lie in the root package, which is CommonJS, and import packages that are ES modules.
// Playwright's loader cannot mix the two, and tsx can.
import { require as load } from 'tsx/cjs/api';

const fromRoot = (path: string) => load(`../../${path}.ts`, import.meta.url);

export const {
  readSignInMail,
  startPalaceServer,
}: typeof import('../../server/test/palace-server') = fromRoot('server/test/palace-server');
export const { startSmtp }: typeof import('../../server/test/smtp') = fromRoot('server/test/smtp');
export const { must, signIn }: typeof import('../../server/test/client') =
  fromRoot('server/test/client');
export const {
  colourDistance,
  QUARTERS,
  quarters,
  smallPhoto,
}: typeof import('../../server/test/photos') = fromRoot('server/test/photos');
export const { findSite }: typeof import('../../src/lib/palace/sites') =
  fromRoot('src/lib/palace/sites');
export const { spaceOf }: typeof import('../../src/lib/walk/spaces') =
  fromRoot('src/lib/walk/spaces');
export const { DWELL_MS }: typeof import('../../src/lib/walk/tour') = fromRoot('src/lib/walk/tour');
export const { startFaultSwitch }: typeof import('../../server/test/fault-switch') = fromRoot(
  'server/test/fault-switch',
);
export const { unpack }: typeof import('../../server/test/unpacking') =
  fromRoot('server/test/unpacking');
export const { interviewIn }: typeof import('../../server/test/interviewing') = fromRoot(
  'server/test/interviewing',
);
export const { LANGUAGE_NAMES, loadText }: typeof import('@palace/locales') = fromRoot(
  'packages/locales/src/index',
);
export const { loadQuestions }: typeof import('@palace/locales/questions') = fromRoot(
  'packages/locales/src/questions/index',
);
