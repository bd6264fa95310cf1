import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACE } from '@/src/constants/theme';
import { IconButton } from './button';
import { ErrorBoundary } from './error-boundary';
import { Inline, Stack } from './layout';
import { OverlayModal } from './overlay-modal';
import { Text } from './text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  /** A button in the title row, which stays above the keyboard. */
  action?: ReactNode;
  /** Content that stays fixed under the title row. */
  pinnedContent?: ReactNode;
  /** Fills the height of the window instead of fitting its content. */
  isTall?: boolean;
  /** Set if the child is a list that scrolls by itself. */
  hasOwnScrolling?: boolean;
  confirmDismiss?: () => Promise<boolean>;
}

/** A bottom sheet. Open it with `showOverlay`. */
export function Sheet({
  title,
  action,
  pinnedContent,
  isTall,
  hasOwnScrolling,
  confirmDismiss,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const content = <ErrorBoundary>{children}</ErrorBoundary>;
  return (
    <OverlayModal placement="bottom" confirmDismiss={confirmDismiss}>
      {(dismiss) => (
        <Stack
          role="dialog"
          aria-modal
          aria-label={title}
          background="card"
          style={{
            width: '100%',
            maxWidth: SIZE.contentWidth,
            flexGrow: isTall ? 1 : 0,
            flexShrink: 1,
            marginTop: top + SPACE.xxl,
            paddingBottom: hasOwnScrolling ? bottom : 0,
            borderTopLeftRadius: RADIUS.sheet,
            borderTopRightRadius: RADIUS.sheet,
          }}
        >
          <Inline gap="xs" paddingY="md" style={{ paddingLeft: SPACE.sm, paddingRight: SPACE.gutter }}>
            <IconButton icon="close" label={t('close')} onPress={dismiss} />
            <Text role="heading" variant="title" numberOfLines={2} grows>
              {title}
            </Text>
            {action}
          </Inline>
          {pinnedContent && (
            <Stack paddingX="gutter" style={{ paddingBottom: SPACE.sm }}>
              {pinnedContent}
            </Stack>
          )}
          {hasOwnScrolling ? (
            content
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                gap: SPACE.md,
                paddingHorizontal: SPACE.gutter,
                paddingBottom: bottom + SPACE.xl,
              }}
            >
              {content}
            </ScrollView>
          )}
        </Stack>
      )}
    </OverlayModal>
  );
}
