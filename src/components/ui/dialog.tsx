import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SIZE } from '@/src/constants/theme';
import { Button } from './button';
import { Inline, Stack } from './layout';
import { promptForValue, useOverlay } from './overlay';
import { OverlayModal } from './overlay-modal';
import { Text } from './text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
}: Confirmation & { onConfirm: () => void }): ReactNode {
  const { t } = useTranslation();
  const { close } = useOverlay();

  function confirmAndClose(): void {
    onConfirm();
    close();
  }

  return (
    <OverlayModal placement="center">
      {() => (
        <Stack
          role="alertdialog"
          aria-modal
          aria-label={title}
          gap="md"
          padding="gutter"
          background="card"
          radius="sheet"
          style={{ width: '88%', maxWidth: SIZE.dialogWidth, maxHeight: '80%' }}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          <ScrollView alwaysBounceVertical={false} style={{ flexGrow: 0 }}>
            <Text color="muted">{message}</Text>
          </ScrollView>
          <Inline gap="sm" justify="flex-end" wraps>
            <Button variant="plain" label={cancelLabel ?? t('cancel')} onPress={close} />
            <Button variant={isDestructive ? 'danger' : 'solid'} label={confirmLabel} onPress={confirmAndClose} />
          </Inline>
        </Stack>
      )}
    </OverlayModal>
  );
}

/** Asks a yes-or-no question in a dialog. */
export async function confirmAction(confirmation: Confirmation): Promise<boolean> {
  return (
    (await promptForValue<boolean>((onPick) => (
      <ConfirmationDialog {...confirmation} onConfirm={() => onPick(true)} />
    ))) ?? false
  );
}
