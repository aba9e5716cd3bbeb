import { base } from '../edits.ts';
import { article, articleFields, species, speciesFields } from '../schemas/guides.ts';
import { endpoint, idParams, nothing } from './endpoint.ts';

/** Leaves room for the longest texts in every language, and for their copy in `base`. */
const maxBodyBytes = 2 * 1024 * 1024;

export const updateSpecies = endpoint({
  method: 'PUT',
  path: '/operator/species/:id',
  summary: 'Change a species’ names or text',
  access: 'operator',
  params: idParams,
  body: speciesFields.shape({ base }),
  maxBodyBytes,
  response: species,
});

export const saveArticle = endpoint({
  method: 'PUT',
  path: '/operator/articles/:id',
  summary: 'Publish an article under a new id, or change one',
  access: 'operator',
  params: idParams,
  body: articleFields.shape({ base }),
  maxBodyBytes,
  response: article,
});

export const deleteArticle = endpoint({
  method: 'DELETE',
  path: '/operator/articles/:id',
  summary: 'Delete an article',
  access: 'operator',
  params: idParams,
  response: nothing,
});

export const setSpeciesPicture = endpoint({
  method: 'PUT',
  path: '/operator/species/:id/picture',
  summary: 'Replace a species’ picture',
  access: 'operator',
  params: idParams,
  upload: true,
  response: nothing,
});

export const setArticlePicture = endpoint({
  ...setSpeciesPicture,
  path: '/operator/articles/:id/picture',
  summary: 'Replace an article’s picture',
});
