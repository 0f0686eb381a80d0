import { onTestFinished } from 'vitest';

import { startSmtp } from './smtp';
import { serverForTest } from './with-server';

export async function serverWithSmtp(env = {}) {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  const server = await serverForTest({ env: { SMTP_URL: smtp.url, ...env } });
  return { server, smtp, inbox: smtp.inbox, post: server.visitor.post };
}
