import {simpleParser} from 'mailparser';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {SMTPServer} from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  link: string | null;
  code: string | null;
}

export interface Mailbox {
  url: string;
  mails: ReceivedMail[];
  close(): Promise<void>;
}

/** An SMTP server on a free loopback port that keeps what it receives. */
export async function startMailbox(
  onMail?: (mail: ReceivedMail) => void,
): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, acknowledge) {
      simpleParser(stream).then(({subject = '', text = ''}) => {
        const link = text.match(/https?:\/\/\S+/)?.[0] ?? null;
        const to = session.envelope.rcptTo
          .map(recipient => recipient.address)
          .join();
        const mail = {
          to,
          subject,
          text,
          link,
          code: link && new URL(link).searchParams.get('code'),
        };
        mails.push(mail);
        onMail?.(mail);
        acknowledge();
      }, acknowledge);
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
