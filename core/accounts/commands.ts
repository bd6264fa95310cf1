import { defineCommand } from '@/core/commands/definition';
import { idInputSchema } from '@/core/records/fields';
import {
  createAccount,
  createAccountInputSchema,
  deleteAccount,
  updateAccount,
  updateAccountInputSchema,
} from './accountCommands';
import { deleteTransaction, restoreTransaction } from './deletion';
import {
  createTransaction,
  createTransactionInputSchema,
  updateTransaction,
  updateTransactionInputSchema,
} from './transactionCommands';
import {
  createTransfer,
  createTransferInputSchema,
  updateTransfer,
  updateTransferInputSchema,
} from './transferCommands';

export const accountCommands = {
  'account.create': defineCommand({ input: createAccountInputSchema, run: createAccount }),
  'account.update': defineCommand({ input: updateAccountInputSchema, editedType: 'account', run: updateAccount }),
  'account.delete': defineCommand({ input: idInputSchema, run: deleteAccount }),

  'transaction.create': defineCommand({ input: createTransactionInputSchema, run: createTransaction }),
  'transaction.update': defineCommand({
    input: updateTransactionInputSchema,
    editedType: 'transaction',
    run: updateTransaction,
  }),
  'transaction.delete': defineCommand({ input: idInputSchema, run: deleteTransaction }),
  'transaction.restore': defineCommand({ input: idInputSchema, run: restoreTransaction }),

  'transfer.create': defineCommand({ input: createTransferInputSchema, run: createTransfer }),
  'transfer.update': defineCommand({
    input: updateTransferInputSchema,
    editedType: 'transaction',
    run: updateTransfer,
  }),
};
