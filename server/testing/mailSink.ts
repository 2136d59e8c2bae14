import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it gets, and turns away `bounce@…`. */
export async function startMailSink() {
  const messages: { to: string; text: string }[] = [];
  const sink = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('bounce@') ? new Error('No such mailbox') : undefined),
    async onData(stream, { envelope }, done) {
      messages.push({ to: envelope.rcptTo[0].address, text: await text(stream) });
      done();
    },
  });
  const listener = sink.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://mailer:p%40ss@127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise<void>((resolve) => sink.close(resolve)),
  };
}
