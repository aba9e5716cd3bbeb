import { performTask } from '../uploads/worker-task.ts';
import { readShapes } from './read-shapes.ts';

await performTask(readShapes);
