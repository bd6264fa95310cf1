import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import isMatch from 'lodash/isMatch';
import type { Trade, TradeSide } from '@/core/investments/records';
import { FormDateField, FormNumberField, FormSheet } from '@/src/components/form';
import { Button, confirmAction, LinkButton, Stack, useOverlay } from '@/src/components/ui';
import { useCommand } from '@/src/hooks/useCommand';
import type { HoldingDetails } from '@/src/hooks/useInvestments';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { createId } from '@/src/utils/createId';
import { toDecimalText } from '@/src/utils/format';
import { formatDecimal } from '@/src/utils/formatNumbers';
import { createPositionFormSchema, toPositionValues, type PositionDraft } from '@/src/validation/investments';
import { AmountFields, CashField } from './PositionFields';

interface TradeSheetProps {
  details: HoldingDetails;
  side: TradeSide;
  /** The trade to edit. If omitted, a new one is recorded. */
  trade?: Trade;
}

export function TradeSheet({ details: { account, valuation, trades }, side, trade }: TradeSheetProps): ReactNode {
  const { t } = useTranslation(['investments', 'common']);
  const { runCommand, tryCommand } = useCommand();
  const { close } = useOverlay();
  const { currency } = account;
  const { id: holdingId, symbol } = valuation.holding;
  const [id] = useState(() => trade?.id ?? createId());
  const isNewSale = side === 'sell' && !trade;
  const form = useSchemaForm(
    createPositionFormSchema({ currency, maxQuantity: isNewSale ? valuation.quantity : undefined }),
    toPositionValues({ symbol, usesCash: trades[0]?.usesCash ?? true, ...trade }, currency)
  );
  const { control } = form;

  async function saveTrade({ quantity, amount, date, usesCash }: PositionDraft): Promise<void> {
    const terms = { quantity, amount, date, usesCash };
    if (!trade) await runCommand('trade.create', { id, holdingId, side, ...terms });
    else if (!isMatch(trade, terms)) await runCommand('trade.update', { id, terms });
  }

  async function deleteTrade(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deleteTrade.title'),
      message: t('deleteTrade.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await tryCommand('trade.delete', { id }))) close();
  }

  function fillHeldQuantity(): void {
    form.setValue('quantity', toDecimalText(valuation.quantity), { shouldValidate: true });
  }

  return (
    <FormSheet title={trade ? t(`${side}.editTitle`) : t(`${side}.title`, { symbol })} form={form} onSubmit={saveTrade}>
      <FormNumberField
        control={control}
        name="quantity"
        label={t('quantity')}
        hint={t('form.held', { quantity: formatDecimal(valuation.quantity) })}
        trailing={
          isNewSale && (
            <Stack paddingX="md">
              <LinkButton label={t('form.sellAll')} onPress={fillHeldQuantity} />
            </Stack>
          )
        }
        autoFocus={!trade}
      />
      <AmountFields control={control} account={account} side={side} />
      <CashField control={control} account={account} side={side} />
      <FormDateField control={control} name="date" label={t('common:date')} />
      {trade && <Button variant="danger" label={t('deleteTrade.action')} onPress={deleteTrade} />}
    </FormSheet>
  );
}
