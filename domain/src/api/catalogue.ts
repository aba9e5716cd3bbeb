import { object } from 'yup';
import { area, areaSummary } from '../schemas/area.ts';
import { line, listOf } from '../schemas/fields.ts';
import { endpoint, idParams } from './endpoint.ts';

export const listAreas = endpoint({
  method: 'GET',
  path: '/areas',
  summary: 'List the areas on offer, best match first',
  access: 'public',
  query: object({ q: line.optional() }),
  response: object({ areas: listOf(areaSummary) }),
});

export const getArea = endpoint({
  method: 'GET',
  path: '/areas/:id',
  summary: 'Read an area with its products',
  access: 'public',
  params: idParams,
  response: area,
});
