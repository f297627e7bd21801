// The forecast at a destination. Only the location leaves the phone.

import type { Forecast } from '../../domain/records/estimate';

export interface WeatherService {
  /** Null when that hour has no forecast. Rejects with a ServiceError. */
  forecast(lat: number, lon: number, time: number): Promise<Forecast | null>;
}
