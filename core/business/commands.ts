import { approvalCommands } from './approvals';
import { businessExpenseCommands } from './expenseCommands';
import { projectCommands } from './projectCommands';

export const businessCommands = { ...projectCommands, ...businessExpenseCommands, ...approvalCommands };
