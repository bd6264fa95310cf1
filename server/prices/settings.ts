import { z } from 'zod';

export const SYMBOL_PLACEHOLDER = '{symbol}';

// The placeholder must come after the host, so that a symbol cannot choose where the request goes.
const FEED_URL_PATTERN = /^https?:\/\/[^/?#@{}\\\s]+[/?][^#]*\{symbol\}/;

export const priceFeedSettingsShape = {
  PRICE_FEED_URL: z
    .string()
    .refine(
      (url) => FEED_URL_PATTERN.test(url) && URL.canParse(url),
      'must be an http(s) address with {symbol} in its path or query, and no user name or password'
    )
    .optional(),
  PRICE_FEED_HEADER: z
    .string()
    .regex(/^[\w-]+:[ -~]+$/, 'must be one header, such as "X-Api-Key: secret"')
    .transform((header) => {
      const colonIndex = header.indexOf(':');
      return { [header.slice(0, colonIndex)]: header.slice(colonIndex + 1).trim() };
    })
    .optional(),
  PRICE_FEED_PRICE_PATH: z.string().default('price'),
  PRICE_FEED_TIME_PATH: z.string().default('at'),
  PRICE_FEED_CURRENCY_PATH: z.string().default('currency'),
  PRICE_FEED_PREVIOUS_CLOSE_PATH: z.string().default('previousClose'),
};
