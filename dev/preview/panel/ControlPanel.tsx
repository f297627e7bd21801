// The controls for the world around the app.

import type { ReactElement } from 'react';
import AlertLog from './AlertLog';
import CalendarControls from './CalendarControls';
import ClockControls from './ClockControls';
import DataControls from './DataControls';
import MovementControls from './MovementControls';
import './panel.css';
import PermissionControls from './PermissionControls';
import PhoneControls from './PhoneControls';
import StoreControls from './StoreControls';
import TrafficControls from './TrafficControls';
import WeatherControls from './WeatherControls';

export default function ControlPanel(): ReactElement {
  return (
    <aside className="panel" aria-label="Controls">
      <header>
        <h1>Doorcue preview</h1>
        <p>The real app, on a virtual phone that you control.</p>
      </header>
      <ClockControls />
      <TrafficControls />
      <MovementControls />
      <PhoneControls />
      <CalendarControls />
      <WeatherControls />
      <StoreControls />
      <PermissionControls />
      <DataControls />
      <AlertLog />
    </aside>
  );
}
