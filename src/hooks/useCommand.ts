import { useMemo } from 'react';
import type { CommandCall, CommandInput, CommandType } from '@/core/commands/registry';
import type { UserRuntime } from '@/src/services/runtime';
import { useUserRuntime } from './useRuntime';
import { showErrorToast } from './useToast';

// Lets the edit paint before the request starts, and batches edits made in quick succession.
const PUSH_DELAY_MS = 100;

export interface CommandRunner {
  /** Applies and queues an edit. Throws if it is refused, so use it where a form shows the error. */
  runCommand: <Type extends CommandType>(type: Type, input: CommandInput<Type>) => Promise<void>;
  /** Like `runCommand` for several edits. If the device refuses one, none is applied. */
  runCommands: (calls: CommandCall[]) => Promise<void>;
  /** Like `runCommand`, but shows a refusal as a toast. Resolves to whether the edit was applied. */
  tryCommand: <Type extends CommandType>(type: Type, input: CommandInput<Type>) => Promise<boolean>;
}

function createCommandRunner({ replica, sync }: UserRuntime): CommandRunner {
  async function runCommands(calls: CommandCall[]): Promise<void> {
    await replica.dispatch(...calls);
    sync.scheduleSync(PUSH_DELAY_MS);
  }
  // `type` and `input` are correlated by the signature, which TypeScript cannot carry into the union.
  const runCommand: CommandRunner['runCommand'] = (type, input) => runCommands([{ type, input } as CommandCall]);

  return {
    runCommand,
    runCommands,
    async tryCommand(type, input) {
      try {
        await runCommand(type, input);
        return true;
      } catch (error) {
        showErrorToast(error);
        return false;
      }
    },
  };
}

export function useCommand(): CommandRunner {
  const runtime = useUserRuntime();
  return useMemo(() => createCommandRunner(runtime), [runtime]);
}
