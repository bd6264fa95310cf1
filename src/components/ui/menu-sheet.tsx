import type { ReactNode } from 'react';
import type { IconName } from './icon';
import { Stack } from './layout';
import { ListRow } from './list-row';
import { useOverlay } from './overlay';
import { Sheet } from './sheet';

interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => unknown;
}

/** A sheet of actions. It closes before the chosen one runs. Falsy items are skipped. */
export function MenuSheet({
  title,
  items,
}: {
  title: string;
  items: readonly (MenuItem | false | undefined)[];
}): ReactNode {
  const { close } = useOverlay();

  function runItem(item: MenuItem): void {
    close();
    item.onPress();
  }

  return (
    <Sheet title={title}>
      <Stack>
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.label}
                icon={item.icon}
                tone={item.isDestructive ? 'negative' : 'primary'}
                title={item.label}
                subtitle={item.description}
                onPress={() => runItem(item)}
              />
            )
        )}
      </Stack>
    </Sheet>
  );
}
