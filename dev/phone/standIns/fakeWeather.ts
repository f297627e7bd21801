// One forecast for every place and hour.

import type { Forecast } from '../../../src/domain/records/estimate';
import type { WeatherService } from '../../../src/services/weather/types';

export class FakeWeather implements WeatherService {
  /** Null when there is no forecast. */
  outlook: Forecast | null = { condition: 'clear', precipProb: 0 };

  set(
    condition: Forecast['condition'],
    precipProb = condition === 'clear' ? 0 : 0.9
  ): void {
    this.outlook = { condition, precipProb };
  }

  async forecast(): Promise<Forecast | null> {
    return this.outlook;
  }
}
