import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/src/components/ui';

/** Asks before the screen closes while `hasUnsavedChoices`. */
export function useLeaveConfirmation(hasUnsavedChoices: boolean): void {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChoices, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      cancelLabel: t('leave.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
