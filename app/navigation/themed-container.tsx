import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { OverlayHost } from '@/src/components/ui';
import { usePalette } from '@/src/hooks/usePalette';

interface ThemedContainerProps extends PropsWithChildren {
  linking: LinkingOptions<ParamListBase>;
  initialState?: InitialState;
}

export function ThemedContainer({ children, ...props }: ThemedContainerProps): ReactNode {
  const { page, card, text, primary, hairline } = usePalette();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: page, card, text, primary, border: hairline },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} {...props}>
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}
