// The real app. It mounts afresh at each launch, and the preview never redraws it.

import { memo, type ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';
import App from '../../../App';
import type { NativeViews } from '../../../src/components/native/types';
import type { AppProcess } from '../../phone/appProcess';
import WhenField from './WhenField';

// As on a phone, tabs that are not in front leave the layout.
enableScreens();

const VIEWS: NativeViews = { RouteMap: null, WhenField };

function RunningApp({ app }: { app: AppProcess }): ReactElement {
  const { id, engine, services } = app;
  return <App key={id} engine={engine} services={services} views={VIEWS} />;
}

export default memo(RunningApp);
