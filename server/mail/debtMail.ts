import type { Debt } from '@/core/debts/records';
import { formatAmount } from '@/core/money';
import type { MailContent } from './mailer';

export function createDebtMail({ creatorName, direction, amount, currency }: Debt, link: string): MailContent {
  const money = formatAmount(amount, currency);
  const claim = direction === 'lent' ? `lent you ${money}` : `borrowed ${money} from you`;
  return {
    subject: `${creatorName} asks you to sign a debt on Tallykin`,
    paragraphs: [
      `${creatorName} recorded on Tallykin that they ${claim}.`,
      `Open this link to read the terms and sign:\n${link}`,
      'The debt counts only once both of you have signed. If it is wrong, you can change the terms.',
    ],
  };
}
