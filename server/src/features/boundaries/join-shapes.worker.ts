import { performTask } from '../uploads/worker-task.ts';
import { joinShapes } from './join-shapes.ts';

await performTask(joinShapes);
