import { convertPicture } from './convert-picture.ts';
import { performTask } from './worker-task.ts';

await performTask(convertPicture);
