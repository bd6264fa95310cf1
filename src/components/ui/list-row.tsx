import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE, type ColorToken, type Tone } from '@/src/constants/theme';
import { Icon, IconTile, type IconName } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  /** Never truncates the title. For a title that contains an amount. */
  showsFullTitle?: boolean;
  subtitle?: string;
  /** Replaces the subtitle with "Pending sync". */
  isPending?: boolean;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an `Avatar`. */
  leading?: ReactNode;
  /** Shown under the subtitle, for example a `Badge` or a `ProgressBar`. */
  footer?: ReactNode;
  value?: string;
  valueColor?: ColorToken;
  valueCaption?: string;
  /** A separate control at the end of the row, outside the area that `onPress` covers. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => unknown;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: SIZE.row, paddingVertical: SPACE.sm },
  grow: { flex: 1 },
  // A value that would leave the title less than its basis wraps onto its own line.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: SIZE.inlineField },
  value: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' },
  keyValueRow: { columnGap: SPACE.lg },
});

export function PendingSyncLabel(): ReactNode {
  const { t } = useTranslation('sync');
  return (
    <Inline gap="xs">
      <Icon name="cloud-upload-outline" size="smallIcon" color="muted" />
      <Text variant="caption" color="muted">
        {t('pending')}
      </Text>
    </Inline>
  );
}

export function ListRow({
  title,
  showsFullTitle,
  subtitle,
  isPending,
  icon,
  tone,
  leading,
  footer,
  value,
  valueColor,
  valueCaption,
  trailing,
  hasChevron,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <View style={styles.text}>
          <Text variant="strong" numberOfLines={showsFullTitle ? undefined : 2}>
            {title}
          </Text>
          {isPending && <PendingSyncLabel />}
          {!isPending && Boolean(subtitle) && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          {footer}
        </View>
        {Boolean(value ?? valueCaption) && (
          <View style={styles.value}>
            {Boolean(value) && (
              <Text variant="strong" color={valueColor} align="right">
                {value}
              </Text>
            )}
            {Boolean(valueCaption) && (
              <Text variant="caption" color="muted" align="right" numberOfLines={2}>
                {valueCaption}
              </Text>
            )}
          </View>
        )}
      </View>
      {hasChevron && <Icon name="chevron-forward" size="mediumIcon" color="muted" />}
    </>
  );
  const style = trailing ? [styles.row, styles.grow] : styles.row;
  const row = onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
  return trailing ? (
    <Inline gap="sm">
      {row}
      {trailing}
    </Inline>
  ) : (
    row
  );
}

/** A label and its value, for detail screens. A long value moves to its own line. */
export function KeyValueRow({
  label,
  value,
  valueColor,
}: {
  label: string;
  value: string;
  valueColor?: ColorToken;
}): ReactNode {
  return (
    <Inline paddingY="md" wraps style={styles.keyValueRow}>
      <Text color="muted">{label}</Text>
      <Text variant="strong" color={valueColor} align="right" selectable style={styles.value}>
        {value}
      </Text>
    </Inline>
  );
}
