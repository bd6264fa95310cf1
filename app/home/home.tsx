import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BusinessDashboard } from '@/src/components/business/BusinessDashboard';
import { FamilyDashboard } from '@/src/components/groups/FamilyDashboard';
import { PersonalDashboard } from '@/src/components/home/PersonalDashboard';
import { NotificationBell } from '@/src/components/notifications/NotificationBell';
import { Screen, SegmentedControl } from '@/src/components/ui';
import { useCurrentUser } from '@/src/hooks/useCurrentUser';
import { useToday } from '@/src/hooks/useToday';

const DASHBOARDS = ['personal', 'family', 'business'] as const;

interface HomeParams {
  dashboard?: (typeof DASHBOARDS)[number];
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const { name } = useCurrentUser();
  const [firstName = name] = name.split(' ');
  const today = useToday();
  const { params } = useRoute<RouteProp<{ Home: HomeParams | undefined }>>();
  const navigation = useNavigation<{ setParams(params: HomeParams): void }>();
  const dashboard = DASHBOARDS.find((value) => value === params?.dashboard) ?? 'personal';
  return (
    <Screen
      isHero
      overline={dayjs(today).format('dddd, D MMMM')}
      title={t('greeting', { name: firstName })}
      trailing={<NotificationBell />}
      tabs={
        <SegmentedControl
          isOnGradient
          label={t('dashboard')}
          options={DASHBOARDS.map((value) => ({ value, label: t(`dashboards.${value}`) }))}
          value={dashboard}
          onChange={(value) => navigation.setParams({ dashboard: value })}
        />
      }
    >
      {dashboard === 'personal' && <PersonalDashboard />}
      {dashboard === 'family' && <FamilyDashboard />}
      {dashboard === 'business' && <BusinessDashboard />}
    </Screen>
  );
}
