// The preview's page: the phone, its controls, and what it shows outside the app.

import type { ReactElement } from 'react';
import { paletteAt } from '../../src/theme/palettes';
import { themeFor, type ColorName } from '../../src/theme/theme';
import PhoneFrame from './frame/PhoneFrame';
import ControlPanel from './panel/ControlPanel';
import './preview.css';
import Surfaces from './surfaces/Surfaces';
import { usePhone } from './usePhone';

const { action } = paletteAt(0);
const light = themeFor('light', action.light).colors;
const dark = themeFor('dark', action.dark).colors;

/** The app's colours, as variables for the style sheets. */
const COLORS = Object.fromEntries(
  (Object.keys(light) as ColorName[]).map(name => [
    `--${name}`,
    `light-dark(${light[name]}, ${dark[name]})`,
  ])
);

export default function Preview(): ReactElement {
  usePhone();
  return (
    <div className="preview" style={COLORS}>
      <PhoneFrame />
      <div className="beside">
        <ControlPanel />
        <Surfaces />
      </div>
    </div>
  );
}
