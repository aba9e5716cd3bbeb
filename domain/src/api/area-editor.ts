import { object } from 'yup';
import { base, requestId } from '../edits.ts';
import { areaSpecies, pointOfInterest } from '../schemas/area.ts';
import { areaDraft, areaNames, areaTexts, mapFile, productInput } from '../schemas/area-draft.ts';
import { boundary } from '../schemas/boundary.ts';
import { flag, id, line, listOf, name, optionalLine } from '../schemas/fields.ts';
import { MEGABYTE, UPLOAD_LIMITS } from '../upload-limits.ts';
import { endpoint, nothing, orgAndIdParams, orgParams } from './endpoint.ts';

const AREAS = '/orgs/:orgId/areas';
const AREA = `${AREAS}/:id` as const;

const ofSeller = { access: 'admin', params: orgParams } as const;
/** Every change answers with the whole area as it then is. */
const ofArea = { access: 'admin', params: orgAndIdParams, response: areaDraft } as const;
const ofPart = { ...ofArea, params: orgAndIdParams.shape({ partId: id }) } as const;
const place = pointOfInterest.omit(['id', 'areaId']);
/** Adds nothing if the area has the same file already, so that an upload can safely be repeated. */
const once = flag.optional();

export const importBoundaries = endpoint({
  ...ofSeller,
  method: 'POST',
  path: '/orgs/:orgId/boundaries',
  summary: 'Read the shapes in a GeoJSON, KML, KMZ, GPX or zipped shapefile. Stores nothing',
  upload: true,
  response: mapFile,
});

export const listOwnAreas = endpoint({
  ...ofSeller,
  method: 'GET',
  path: AREAS,
  summary: 'List the seller’s areas, drafts included',
  response: object({
    areas: listOf(
      areaDraft.pick(['id', 'name', 'municipality', 'thumbnailUrl', 'published', 'listed']),
    ),
  }),
});

export const createArea = endpoint({
  ...ofSeller,
  method: 'POST',
  path: AREAS,
  summary: 'Start an area as a draft',
  body: areaNames.shape({ requestId, base }),
  response: areaDraft,
});

export const getOwnArea = endpoint({
  ...ofArea,
  method: 'GET',
  path: AREA,
  summary: 'Read an area as its seller has it',
});

export const saveAreaTexts = endpoint({
  ...ofArea,
  method: 'PUT',
  path: AREA,
  summary: 'Change an area’s names, description, rules and catch reporting',
  body: areaTexts.shape({ base }),
  maxBodyBytes: MEGABYTE,
});

export const deleteArea = endpoint({
  ...ofArea,
  method: 'DELETE',
  path: AREA,
  summary: 'Delete a draft that has no licenses',
  response: nothing,
});

export const publishArea = endpoint({
  ...ofArea,
  method: 'POST',
  path: `${AREA}/publish`,
  summary: 'Publish an area. It is listed once its seller is approved',
});

export const unpublishArea = endpoint({
  ...ofArea,
  method: 'POST',
  path: `${AREA}/unpublish`,
  summary: 'Take an area off sale. Its licenses stay valid',
});

export const saveBoundary = endpoint({
  ...ofArea,
  method: 'PUT',
  path: `${AREA}/boundary`,
  summary: 'Join shapes in WGS 84 into the area’s boundary',
  body: object({ shapes: listOf(boundary).min(1).max(UPLOAD_LIMITS.boundaryShapes), base }),
  maxBodyBytes: 2 * MEGABYTE,
});

export const saveAreaSpecies = endpoint({
  ...ofArea,
  method: 'PUT',
  path: `${AREA}/species`,
  summary: 'Replace an area’s species',
  body: object({ species: listOf(areaSpecies).max(200), base }),
});

export const savePointsOfInterest = endpoint({
  ...ofArea,
  method: 'PUT',
  path: `${AREA}/points-of-interest`,
  summary: 'Replace an area’s points of interest',
  body: object({
    pointsOfInterest: listOf(place).max(UPLOAD_LIMITS.pointsOfInterestPerArea),
  }),
  maxBodyBytes: MEGABYTE / 10,
});

export const savePointOfInterest = endpoint({
  ...ofPart,
  method: 'PUT',
  path: `${AREA}/points-of-interest/:partId`,
  summary: 'Add a point of interest under a new id, or change one',
  body: place.shape({ base }),
});

export const removePointOfInterest = endpoint({
  ...ofPart,
  method: 'DELETE',
  path: `${AREA}/points-of-interest/:partId`,
  summary: 'Remove a point of interest',
});

export const addPhoto = endpoint({
  ...ofArea,
  method: 'POST',
  path: `${AREA}/photos`,
  summary: 'Add a photo after the others',
  upload: true,
  query: object({ credit: optionalLine, once }),
});

export const arrangePhotos = endpoint({
  ...ofArea,
  method: 'PUT',
  path: `${AREA}/photos`,
  summary: 'Order and credit photos. Those left out stay, after the others',
  body: object({
    photos: listOf(object({ url: line, credit: optionalLine }).required()).max(
      UPLOAD_LIMITS.photosPerArea,
    ),
  }),
});

export const savePhoto = endpoint({
  ...ofArea,
  method: 'PATCH',
  path: `${AREA}/photos`,
  summary: 'Credit a photo, or put it first',
  query: object({ url: line }),
  body: object({ credit: optionalLine, isFirst: flag, base }),
});

export const removePhoto = endpoint({
  ...ofArea,
  method: 'DELETE',
  path: `${AREA}/photos`,
  summary: 'Remove a photo',
  query: object({ url: line }),
});

export const addAreaFile = endpoint({
  ...ofArea,
  method: 'POST',
  path: `${AREA}/files`,
  summary: 'Add a PDF or a picture, such as a depth map. The title defaults to its name',
  upload: true,
  query: object({ title: name.optional(), once }),
});

export const renameAreaFile = endpoint({
  ...ofPart,
  method: 'PUT',
  path: `${AREA}/files/:partId`,
  summary: 'Change a file’s title',
  body: object({ title: name, base }),
});

export const removeAreaFile = endpoint({
  ...ofPart,
  method: 'DELETE',
  path: `${AREA}/files/:partId`,
  summary: 'Remove a file',
});

export const createProduct = endpoint({
  ...ofArea,
  method: 'POST',
  path: `${AREA}/products`,
  summary: 'Add a permit product',
  body: productInput.shape({ requestId, base }),
});

export const saveProduct = endpoint({
  ...ofPart,
  method: 'PUT',
  path: `${AREA}/products/:partId`,
  summary: 'Change a product, or retire it with `active: false`. Sold licenses never change',
  body: productInput.shape({ base }),
});
