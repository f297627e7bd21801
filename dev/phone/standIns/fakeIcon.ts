// A launcher that remembers which icon was chosen.

import type { IconService } from '../../../src/services/icon/types';

export class FakeIcon implements IconService {
  chosen = { variant: 0, palette: 0 };

  async choose(variant: number, palette: number): Promise<void> {
    this.chosen = { variant, palette };
  }
}
