import { z } from 'zod';
import { quoteSchema } from '@/core/investments/quotes';
import { symbolSchema } from '@/core/investments/records';
import type { Api, ServerContext } from '@/server/context';
import { QuoteCache } from '@/server/prices/quoteCache';

export function registerPriceRoutes(api: Api, context: ServerContext): void {
  const quoteCache = new QuoteCache(context);
  api.get(
    '/prices',
    {
      schema: {
        summary: "Get a symbol's price from the operator's feed, cached for five minutes",
        querystring: z.object({ symbol: symbolSchema }),
        response: { 200: quoteSchema },
      },
    },
    ({ identity, query }) => quoteCache.getQuote(query.symbol, identity.userId)
  );
}
