import { createComponents, createConfig, createStyle } from '@gluestack-style/react';
import { OPACITY, RADIUS, SIZE, SPACE } from './metrics';

/** Shapes and interaction states of the gluestack components. Colours come from the palette, as typed tokens. */
export const gluestackConfig = {
  ...createConfig({ aliases: {}, tokens: { space: SPACE, radii: RADIUS } }),
  components: createComponents({
    Button: createStyle({
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: SIZE.touchTarget,
      ':active': { opacity: OPACITY.pressed },
      ':disabled': { opacity: OPACITY.disabled },
    }),
    Input: createStyle({
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: SIZE.hairline,
      borderRadius: RADIUS.control,
    }),
  }),
};
