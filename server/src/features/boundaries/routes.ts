import * as api from '@fishing-permits/domain/api/area-editor';
import { route } from '../../http/route.ts';
import { workerPath } from '../../paths.ts';
import { runWorker } from '../uploads/run-worker.ts';
import { withUpload } from '../uploads/with-upload.ts';
import type { readShapes } from './read-shapes.ts';

export const boundaryRoutes = [
  route(api.importBoundaries, (context, call) =>
    withUpload(context, call, (file) =>
      runWorker<typeof readShapes>(workerPath('boundaries', 'read-shapes'), file),
    ),
  ),
];
