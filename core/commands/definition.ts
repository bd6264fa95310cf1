import type { z } from 'zod';
import type { RecordType } from '@/core/records/registry';
import type { CommandContext } from './context';
import { parseOrRefuse } from './refusal';

interface CommandOptions<Schema extends z.ZodType> {
  /** A strict object, so that an input naming a status, role or owner field is refused. */
  input: Schema;
  /** For commands that call `applyEdit`: the type of the record `input.id`, whose stamps the device sends along. */
  editedType?: RecordType;
  run(context: CommandContext, input: z.output<Schema>): Promise<unknown>;
}

export interface Command<Schema extends z.ZodType = z.ZodType> extends Omit<CommandOptions<Schema>, 'run'> {
  /** Validates `input` and runs the command. Throws a `Refusal`. */
  execute(context: CommandContext, input: unknown): Promise<void>;
}

export function defineCommand<Schema extends z.ZodType>(options: CommandOptions<Schema>): Command<Schema> {
  return {
    input: options.input,
    editedType: options.editedType,
    async execute(context, input) {
      // parseOrRefuse returns the output of `options.input`, which TypeScript cannot infer for a generic schema.
      await options.run(context, parseOrRefuse(options.input, input) as z.output<Schema>);
    },
  };
}
