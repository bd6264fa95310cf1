import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WelcomeLayout } from '@/src/components/auth/WelcomeLayout';
import { Button, ListRow, Notice, RowGroup } from '@/src/components/ui';
import type { AuthScreenProps } from './auth-screens';

export function WelcomeScreen({
  navigation,
  hasInvitation,
}: AuthScreenProps<'Welcome'> & { hasInvitation: boolean }): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <WelcomeLayout>
      <RowGroup>
        <ListRow
          icon="people-outline"
          tone="primary"
          title={t('welcome.splitTitle')}
          subtitle={t('welcome.splitMessage')}
        />
        <ListRow
          icon="wallet-outline"
          tone="positive"
          title={t('welcome.accountsTitle')}
          subtitle={t('welcome.accountsMessage')}
        />
        <ListRow
          icon="cloud-offline-outline"
          tone="warning"
          title={t('welcome.offlineTitle')}
          subtitle={t('welcome.offlineMessage')}
        />
      </RowGroup>
      {hasInvitation && <Notice icon="mail-open-outline" message={t('welcome.invitation')} />}
      <Button label={t('createAccount')} onPress={() => navigation.navigate('CreateAccount')} />
      <Button variant="outline" label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
    </WelcomeLayout>
  );
}
