import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { t } from 'i18next';
import type { Debt } from '@/core/debts/records';
import type { SendDebtRequest } from '@/core/debts/sendDebt';
import { serializeTerms } from '@/core/debts/terms';
import { useCommand } from './useCommand';
import { useOnlineCall } from './useOnlineCall';
import { showToast } from './useToast';

interface DebtSigning {
  /** Signs the terms as they are in `debt`. A refusal is shown as a toast. */
  signDebt: (debt: Debt) => Promise<void>;
  /** Sends a draft for signature, or mails its link again. Throws if the call fails. */
  sendDebt: (request: SendDebtRequest) => Promise<void>;
}

export function useDebtSigning(): DebtSigning {
  const { tryCommand } = useCommand();
  const sending = useOnlineCall((api, body: SendDebtRequest) => api.requestJson('/debts/send', { body }));
  return {
    async signDebt(debt) {
      const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, serializeTerms(debt));
      await tryCommand('debt.sign', { id: debt.id, hash });
    },
    async sendDebt(request) {
      await sending.mutateAsync(request);
      showToast({ message: t('debts:send.sent', { email: request.email }) });
    },
  };
}
