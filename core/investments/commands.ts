import { defineCommand } from '@/core/commands/definition';
import { idInputSchema } from '@/core/records/fields';
import {
  applyQuote,
  applyQuoteInputSchema,
  createHolding,
  createHoldingInputSchema,
  deleteHolding,
  setManualPrice,
  setPriceInputSchema,
  updateHolding,
  updateHoldingInputSchema,
} from './holdingCommands';
import { createTrade, createTradeInputSchema, deleteTrade, updateTrade, updateTradeInputSchema } from './tradeCommands';

export const investmentCommands = {
  'holding.create': defineCommand({ input: createHoldingInputSchema, run: createHolding }),
  'holding.update': defineCommand({ input: updateHoldingInputSchema, editedType: 'holding', run: updateHolding }),
  'holding.delete': defineCommand({ input: idInputSchema, run: deleteHolding }),
  'holding.setPrice': defineCommand({ input: setPriceInputSchema, editedType: 'holding', run: setManualPrice }),
  'holding.applyQuote': defineCommand({ input: applyQuoteInputSchema, run: applyQuote }),

  'trade.create': defineCommand({ input: createTradeInputSchema, run: createTrade }),
  'trade.update': defineCommand({ input: updateTradeInputSchema, editedType: 'trade', run: updateTrade }),
  'trade.delete': defineCommand({ input: idInputSchema, run: deleteTrade }),
};
