export const uploadErrors = {
  file_missing: [400, 'Send one file, which is not empty, as the multipart field `file`.'],
  file_too_large: [413, 'The file is larger than the limit.'],
  file_too_complex: [413, 'The file needs too much time or memory to read.'],
  archive_too_large: [413, 'The archive unpacks to more than the limit.'],
  file_damaged: [422, 'The file is damaged or incomplete.'],

  not_a_picture: [415, 'The file is not a JPEG, PNG, WebP, AVIF, GIF or TIFF picture.'],
  not_a_document: [415, 'The file is neither a PDF nor a picture.'],
  heic_picture: [415, 'HEIC pictures cannot be read. Save it as JPEG.'],
  too_many_pixels: [413, 'The picture has more pixels than the limit.'],
  several_pages: [422, 'The TIFF has several pages. Save it as PDF.'],

  not_a_map_file: [415, 'The file is not GeoJSON, KML, KMZ, GPX or a zipped shapefile.'],
  shapefile_incomplete: [422, 'The shapefile lacks its .shp part.'],
  map_file_is_link: [422, 'The KML only links to a map on the web.'],
  no_shapes: [422, 'There is no shape that encloses an area.'],
  only_points: [422, 'The file holds only points, and no outline.'],
  open_line: [422, 'The line does not return to where it started.'],
  projection_missing: [
    422,
    'The file names no coordinate system, and its numbers fit no usual one.',
  ],
  projection_unknown: [422, 'The file’s coordinate system is not supported.'],
  outside_sweden: [422, 'The shape does not lie in or near Sweden.'],
  too_many_shapes: [413, 'The file holds more shapes or points than the limit.'],

  area_incomplete: [409, 'A published area needs a boundary, a description and rules.'],
  area_published: [409, 'Unpublish the area before deleting it.'],
  area_has_licenses: [409, 'An area with licenses can be unpublished, but not deleted.'],
  limit_reached: [409, 'There is no room for another one.'],
} as const;
