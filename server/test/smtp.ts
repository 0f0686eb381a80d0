import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real mail server on a free port. It has no mailbox for addresses that begin with "gone". */
export async function startSmtp() {
  const inbox: ParsedMail[] = [];
  async function listen(port: number) {
    const server = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _, done) =>
        done(address.startsWith('gone') ? new Error(`No mailbox ${address}`) : undefined),
      onData: (stream, _, done) =>
        simpleParser(stream)
          .then(mail => inbox.push(mail))
          .then(() => done(), done),
    });
    await once(server.listen(port, '127.0.0.1'), 'listening');
    // A sender that is killed in the middle of a mail resets its connection.
    server.on('error', () => {});
    return server;
  }
  let smtp = await listen(0);
  const { port } = smtp.server.address() as AddressInfo;

  return {
    /** For SMTP_URL. */
    url: `smtp://127.0.0.1:${port}`,
    inbox,
    /** The oldest first. */
    mailsTo: (email: string) => inbox.filter(({ to }) => [to].flat()[0]?.text === email),
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
    /** After `close`, comes back at the same address. */
    async reopen() {
      smtp = await listen(port);
    },
  };
}
