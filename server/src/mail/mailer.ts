import nodemailer from 'nodemailer';
import type {Config} from '../config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<unknown>;
}

/** Shorter than the app's request timeout, so the app receives `mail_unavailable`. */
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(
  config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>,
): Mailer {
  return nodemailer.createTransport(
    {
      url: config.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    {from: config.MAIL_FROM},
  );
}
