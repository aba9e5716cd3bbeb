import * as api from '@fishing-permits/domain/api/guides';
import { route } from '../../http/route.ts';
import { deleteArticle, saveArticle, updateSpecies } from './edit-guides.ts';
import { setPicture } from './set-picture.ts';

export const guideRoutes = [
  route(api.updateSpecies, updateSpecies),
  route(api.saveArticle, saveArticle),
  route(api.deleteArticle, deleteArticle),
  route(api.setSpeciesPicture, (context, call) => setPicture(context, call, 'species')),
  route(api.setArticlePicture, (context, call) => setPicture(context, call, 'article')),
];
