import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10000;

/** Returns whether the mail server permanently refused the recipient. Status 5.7.x blames the sender. */
export function isRecipientRejection({ command, responseCode, response = '' }) {
  return (
    command === 'RCPT TO' && responseCode >= 500 && !/\b5\.7\.\d/.test(response)
  );
}

/** Returns a mailer. `send` resolves once the SMTP server has accepted the message. */
export function createSmtpMailer({ smtpUrl, mailFrom, publicUrl }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const { hostname } = new URL(publicUrl);
  return {
    /** Attempts with the same `id` share a Message-ID, so that mailboxes can discard a repeat. */
    async send({ id, recipient, subject, text, html }) {
      await transport.sendMail({
        from: mailFrom,
        to: recipient,
        messageId: id && `<${id}@${hostname}>`,
        subject,
        text,
        html,
      });
    },
  };
}
