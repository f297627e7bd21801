// Reads a location field for a user whose saved places' ids are their names.

import { readLocationField } from '../../../src/domain/calendar/location/readLocationField';

export function read(field, saved = []) {
  return readLocationField(
    field,
    name => saved.find(id => id.toLowerCase() === name.toLowerCase()) ?? null
  );
}
