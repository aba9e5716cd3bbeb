import { performTask } from '../uploads/worker-task.ts';
import { readMembers } from './read-members.ts';

await performTask(readMembers);
