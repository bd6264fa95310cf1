import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Account } from '@/core/accounts/records';
import { computeMarketValue, type Valuation } from '@/core/investments/portfolio';
import { symbolSchema } from '@/core/investments/records';
import { FormDateField, FormNumberField, FormSheet } from '@/src/components/form';
import { Notice } from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import { useValuations, type HoldingDetails } from '@/src/hooks/useInvestments';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { createId } from '@/src/utils/createId';
import { formatMoney, toDecimalText } from '@/src/utils/format';
import { pickChangedFields } from '@/src/utils/pickChangedFields';
import {
  createPositionFormSchema,
  priceFormSchema,
  toPositionValues,
  type PositionDraft,
} from '@/src/validation/investments';
import { checkDecimalText } from '@/src/validation/numbers';
import { AmountFields, CashField, SymbolField } from './PositionFields';

export function NewHoldingSheet({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation(['investments', 'common']);
  const { runCommand, runCommands } = useCommand();
  const { id: accountId, currency } = account;
  const [holdingId] = useState(createId);
  const [tradeId] = useState(createId);
  const form = useSchemaForm(createPositionFormSchema({ currency }), toPositionValues({}, currency));
  const { control } = form;
  const [symbolText, usesCash] = useWatch({ control, name: ['symbol', 'usesCash'] });
  const enteredSymbol = symbolSchema.safeParse(symbolText).data;
  const existing = useValuations(accountId).find(
    ({ holding }) => holding.symbol === enteredSymbol && holding.id !== holdingId
  )?.holding;

  function saveHolding({ symbol, ...terms }: PositionDraft): Promise<void> {
    const purchase = { id: tradeId, side: 'buy' as const, ...terms };
    const holding = { id: holdingId, accountId, symbol };
    if (existing) return runCommand('trade.create', { ...purchase, holdingId: existing.id });
    if (!terms.usesCash)
      return runCommand('holding.create', { ...holding, quantity: terms.quantity, costBasis: terms.amount });
    return runCommands([
      { type: 'holding.create', input: { ...holding, quantity: '0', costBasis: 0 } },
      { type: 'trade.create', input: { ...purchase, holdingId } },
    ]);
  }

  return (
    <FormSheet title={t('add')} form={form} onSubmit={saveHolding} isTall>
      <SymbolField control={control} />
      <FormNumberField control={control} name="quantity" label={t('quantity')} />
      <AmountFields control={control} account={account} side="buy" />
      {existing && <Notice message={t('form.alreadyHeld', { symbol: existing.symbol })} />}
      <CashField control={control} account={account} side="buy" />
      {(usesCash || existing) && <FormDateField control={control} name="date" label={t('common:date')} />}
    </FormSheet>
  );
}

export function EditHoldingSheet({ account, valuation: { holding }, trades }: HoldingDetails): ReactNode {
  const { t } = useTranslation('investments');
  const { runCommand } = useCommand();
  const { currency } = account;
  const { id, symbol, quantity, costBasis } = holding;
  const hasTrades = trades.length > 0;
  const form = useSchemaForm(
    createPositionFormSchema({ currency, allowsZeroQuantity: hasTrades }),
    toPositionValues({ symbol, quantity, amount: costBasis }, currency)
  );

  function saveHolding(draft: PositionDraft): Promise<void> {
    const changes = pickChangedFields(
      { symbol, openingPosition: { quantity, costBasis } },
      { symbol: draft.symbol, openingPosition: { quantity: draft.quantity, costBasis: draft.amount } }
    );
    return runCommand('holding.update', { id, ...changes });
  }

  return (
    <FormSheet title={t('edit')} form={form} onSubmit={saveHolding}>
      <SymbolField control={form.control} />
      {hasTrades && <Notice message={t('form.openingPosition')} />}
      <FormNumberField control={form.control} name="quantity" label={t('quantity')} />
      <AmountFields control={form.control} account={account} side="buy" />
    </FormSheet>
  );
}

export function PriceSheet({ valuation: { holding, quantity, currency } }: { valuation: Valuation }): ReactNode {
  const { t } = useTranslation('investments');
  const { runCommand } = useCommand();
  const form = useSchemaForm(priceFormSchema, { price: toDecimalText(holding.lastPrice) });
  const enteredPrice = checkDecimalText(useWatch({ control: form.control, name: 'price' }));
  const value = enteredPrice.message ? null : computeMarketValue(quantity, enteredPrice.value, currency);
  return (
    <FormSheet
      title={t('price.enter')}
      form={form}
      onSubmit={({ price }) => runCommand('holding.setPrice', { id: holding.id, price })}
    >
      <FormNumberField
        control={form.control}
        name="price"
        label={t('form.unitPrice')}
        hint={value === null ? undefined : t('price.worth', { amount: formatMoney(value, currency) })}
        unit={currency}
        selectTextOnFocus
        autoFocus
      />
      <Notice message={t('price.hint')} />
    </FormSheet>
  );
}
