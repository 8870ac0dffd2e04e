import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listenOnPort } from './listen';

export interface Mail {
  recipients: string[];
  subject: string;
  text: string;
}

export function selectMail(mails: Mail[], recipient: string): Mail[] {
  return mails.filter(mail => mail.recipients.includes(recipient));
}

/** An SMTP server that delivers nothing, and hands each message to `onMail`. */
export async function startMailSink(
  onMail: (mail: Mail) => void,
): Promise<{ port: number; stop(): void }> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then(bytes => PostalMime.parse(bytes))
        .then(({ subject = '', text = '' }) => {
          onMail({ recipients: envelope.rcptTo.map(({ address }) => address), subject, text });
          callback();
        }, callback);
    },
  });
  server.on('error', error => console.error(`[mail] ${error.message}`));
  return { port: await listenOnPort(server.server, 0), stop: () => server.close() };
}
