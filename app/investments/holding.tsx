import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HoldingOverview } from '@/src/components/investments/HoldingOverview';
import { EditHoldingSheet } from '@/src/components/investments/HoldingSheets';
import { OpeningPositionRow, TradeRow } from '@/src/components/investments/TradeRows';
import { confirmAction, MissingRecordScreen, MonthList, Screen, showOverlay } from '@/src/components/ui';
import { useAppNavigation, type ScreenProps } from '@/src/hooks/useAppNavigation';
import { useCommand } from '@/src/hooks/useCommand';
import { useHolding } from '@/src/hooks/useInvestments';

export function HoldingScreen({ route }: ScreenProps<'Holding'>): ReactNode {
  const { t } = useTranslation(['investments', 'common']);
  const { goBack } = useAppNavigation();
  const { tryCommand } = useCommand();
  const details = useHolding(route.params.holdingId);
  if (!details) return <MissingRecordScreen title={t('holding')} />;
  const { id, symbol } = details.valuation.holding;

  async function deleteHolding(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deleteHolding.title', { symbol }),
      message: t('deleteHolding.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await tryCommand('holding.delete', { id }))) goBack();
  }

  return (
    <Screen
      title={symbol}
      subtitle={details.account.name}
      actions={[
        { icon: 'create-outline', label: t('edit'), onPress: () => showOverlay(<EditHoldingSheet {...details} />) },
        { icon: 'trash-outline', label: t('deleteHolding.action'), onPress: deleteHolding },
      ]}
    >
      <MonthList
        header={<HoldingOverview details={details} />}
        items={details.trades}
        renderRow={(trade) => <TradeRow trade={trade} details={details} />}
        footer={<OpeningPositionRow details={details} />}
      />
    </Screen>
  );
}
