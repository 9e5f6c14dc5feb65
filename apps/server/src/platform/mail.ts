import { createTransport } from 'nodemailer';

export interface MailSender {
  send(message: { to: string; subject: string; text: string }): Promise<void>;
}

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const transport = createTransport(smtpUrl);
  return {
    async send(message) {
      await transport.sendMail({ from, ...message });
    },
  };
}
