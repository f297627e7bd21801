// The vendors' keys, which Babel writes in from the root .env. This is the only
// file that it does so for. A key that is not set is undefined.

import {
  GOOGLE_MAPS_ANDROID_API_KEY,
  OPEN_METEO_API_KEY,
  TOMTOM_API_KEY,
} from '@env';

export const KEYS = {
  tomTom: TOMTOM_API_KEY,
  openMeteo: OPEN_METEO_API_KEY,
  googleMapsAndroid: GOOGLE_MAPS_ANDROID_API_KEY,
};
