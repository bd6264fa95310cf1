import { z } from 'zod';

export const priceFeedSettingsShape = {
  PRICE_FEED_URL: z
    .string()
    .regex(/^https?:\/\/.*\{symbol\}/, 'must be an http(s) address that contains {symbol}')
    .optional(),
};
