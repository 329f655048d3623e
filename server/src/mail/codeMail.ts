import type {SignInCodeRow} from '../db/schema/auth';
import {renderTemplate} from '../templates';
import type {Mail} from './mailer';

interface CodeMailOptions extends Pick<SignInCodeRow, 'email' | 'purpose'> {
  url: string;
  code: string;
  lifetimeMinutes: number;
}

const SUBJECTS: Record<SignInCodeRow['purpose'], string> = {
  app: 'Sign in to Nightjar',
  console: 'Sign in to the Nightjar console',
  deletion: 'Delete your Nightjar account',
};

export function buildCodeMail({
  email,
  purpose,
  url,
  code,
  lifetimeMinutes,
}: CodeMailOptions): Mail {
  const subject = SUBJECTS[purpose];
  const codeLabel = 'Or type this code:';
  const footer = `The link and the code work once, for ${lifetimeMinutes} minutes. If you didn’t ask for them, you can ignore this e-mail.`;
  return {
    to: email,
    subject,
    text: `${subject}:\n${url}\n\n${codeLabel} ${code}\n\n${footer}\n`,
    html: renderTemplate('mail/code', {subject, url, codeLabel, code, footer}),
  };
}
