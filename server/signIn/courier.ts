import { CODE_LIFETIME_MINUTES } from '@gaugelark/core/api/signIn';
import type { CodeDelivery } from './delivery';

export interface Courier {
  delivery: 'email' | 'terminal';
  /** The code is null for an address that is not a member's. Failures go to the operator. */
  send(email: string, code: string | null): void;
}

function print(email: string, code: string | null): void {
  const advice = 'A manager adds members, and "gaugelark org create" makes the first manager';
  console.log(code ? `Sign-in code for ${email}: ${code}` : `${email} is not a member. ${advice}`);
}

async function mail(smtpUrl: string, from: string, to: string, code: string): Promise<void> {
  const { createTransport } = await import('nodemailer');
  await createTransport(smtpUrl).sendMail({
    from,
    to,
    subject: 'Your Gaugelark sign-in code',
    text:
      `Your sign-in code is ${code}\n\nIt works once, within ${CODE_LIFETIME_MINUTES} minutes.\n` +
      'If you did not ask for it, ignore this message.\n',
  });
}

export function createCourier(delivery: CodeDelivery): Courier {
  if (delivery === 'terminal') return { delivery, send: print };
  return {
    delivery: 'email',
    send(email, code) {
      if (code === null) return;
      mail(delivery.smtpUrl, delivery.from, email, code).catch((error: Error) =>
        console.error(`A sign-in code could not be mailed to ${email}: ${error.message}`),
      );
    },
  };
}
