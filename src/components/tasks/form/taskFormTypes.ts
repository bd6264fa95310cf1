import type { Control } from 'react-hook-form';
import type { TaskFormValues } from '@/src/validation/tasks';

export interface TaskFieldProps {
  control: Control<TaskFormValues, unknown, unknown>;
}
