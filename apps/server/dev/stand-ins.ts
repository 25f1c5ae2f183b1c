import type { Mailer } from '../src/common/mailer.js';
import type { ReceiptVerifier } from '../src/modules/purchases/receipt-verifier.js';

export const DEV_ENCRYPTION_KEY = Buffer.alloc(32, 'klarblatt-development-key');

/** The verifier of the store `dev`. It accepts every receipt as its own transaction id. */
export const devReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: async ({ receipt }) => ({
    transactionId: receipt,
    quantity: 1,
    isSandbox: false,
    buyerAccountId: null,
  }),
};

export const terminalMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text}`);
  },
};
