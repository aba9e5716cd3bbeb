import * as api from '@fishing-permits/domain/api/area-editor';
import * as sellers from '@fishing-permits/domain/api/sellers';
import { route } from '../../http/route.ts';
import { readDraft } from './change-area.ts';
import { createArea } from './create-area.ts';
import { deleteArea } from './delete-area.ts';
import * as area from './edit-area.ts';
import { addAreaFile, removeAreaFile, renameAreaFile } from './edit-files.ts';
import { addPhoto, arrangePhotos, removePhoto, savePhoto } from './edit-photos.ts';
import * as places from './edit-places.ts';
import { createProduct, saveProduct } from './edit-products.ts';
import { findHostedFiles, removeHostedFile } from './hosted-files.ts';
import { listOwnAreas } from './list-own-areas.ts';

export const areaEditorRoutes = [
  route(api.listOwnAreas, listOwnAreas),
  route(api.createArea, createArea),
  route(api.getOwnArea, ({ db }, { params }) => readDraft(db, params)),
  route(api.deleteArea, deleteArea),
  route(api.saveAreaTexts, area.saveAreaTexts),
  route(api.saveBoundary, area.saveBoundary),
  route(api.saveAreaSpecies, area.saveAreaSpecies),
  route(api.savePointsOfInterest, places.savePointsOfInterest),
  route(api.savePointOfInterest, places.savePointOfInterest),
  route(api.removePointOfInterest, places.removePointOfInterest),
  route(api.publishArea, area.publishArea),
  route(api.unpublishArea, area.unpublishArea),
  route(api.addPhoto, addPhoto),
  route(api.arrangePhotos, arrangePhotos),
  route(api.savePhoto, savePhoto),
  route(api.removePhoto, removePhoto),
  route(api.addAreaFile, addAreaFile),
  route(api.renameAreaFile, renameAreaFile),
  route(api.removeAreaFile, removeAreaFile),
  route(api.createProduct, createProduct),
  route(api.saveProduct, saveProduct),
  route(sellers.findHostedFiles, findHostedFiles),
  route(sellers.removeHostedFile, removeHostedFile),
];
