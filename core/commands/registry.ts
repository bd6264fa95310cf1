import type { z } from 'zod';
import { accountCommands } from '@/core/accounts/commands';
import { attachmentCommands } from '@/core/attachments/commands';
import { businessCommands } from '@/core/business/commands';
import { categoryCommands } from '@/core/categories/commands';
import { debtCommands } from '@/core/debts/commands';
import { expenseCommands } from '@/core/expenses/commands';
import { goalCommands } from '@/core/goals/commands';
import { investmentCommands } from '@/core/investments/commands';
import { linkCommands } from '@/core/links/commands';
import { notificationCommands } from '@/core/notifications/commands';
import { recurrenceCommands } from '@/core/recurrences/commands';
import { settlementCommands } from '@/core/settlements/commands';
import { taskCommands } from '@/core/tasks/commands';
import { membershipCommands } from '@/core/teams/membershipCommands';
import { teamCommands } from '@/core/teams/teamCommands';
import { userCommands } from '@/core/users/commands';
import type { Command } from './definition';

export const COMMANDS = {
  ...userCommands,
  ...teamCommands,
  ...membershipCommands,
  ...categoryCommands,
  ...expenseCommands,
  ...settlementCommands,
  ...recurrenceCommands,
  ...accountCommands,
  ...linkCommands,
  ...investmentCommands,
  ...businessCommands,
  ...taskCommands,
  ...goalCommands,
  ...debtCommands,
  ...attachmentCommands,
  ...notificationCommands,
};

export type CommandType = keyof typeof COMMANDS;
export type CommandInput<Type extends CommandType> = z.input<(typeof COMMANDS)[Type]['input']>;
export type CommandCall = { [Type in CommandType]: { type: Type; input: CommandInput<Type> } }[CommandType];

const commandsByType = new Map<string, Command>(Object.entries(COMMANDS));

export function findCommand(type: string): Command | undefined {
  return commandsByType.get(type);
}
