// The launcher icon.

export interface IconService {
  /** Both are 0 to 7. Choosing the icon that is in use does nothing. */
  choose(variant: number, palette: number): Promise<void>;
}
