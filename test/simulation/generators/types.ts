import type { CommandInput, CommandType } from '@/core/commands/registry';
import type { InputSource } from './inputSource';

/** A generator throws `NoCandidateError` if the device shows nothing to act on. The command may refuse its result. */
export type Generators = { [Type in CommandType]?: (source: InputSource) => CommandInput<Type> };
