// The preview's one virtual phone: restored from the last visit, kept running,
// and given real adapters where they are asked for.

import { everyPermission } from '../../src/domain/permissions';
import { SECOND } from '../../src/domain/time';
import { createTomTomRouting } from '../../src/services/routing/tomTom';
import { createOpenMeteoWeather } from '../../src/services/weather/openMeteo';
import type { PhoneOptions } from '../phone/types';
import { createVirtualPhone, type VirtualPhone } from '../phone/virtualPhone';
import { withDownloads } from './downloads';
import { loadPreview, savePreview, type Choices } from './savedPreview';

declare global {
  interface Window {
    /** For tests and the console. It is set once the app has started. */
    phone: VirtualPhone;
    /** A test sets this before the page loads, to start paused at a fixed time. */
    phoneOptions?: PhoneOptions;
  }
}

const FREE_WEATHER_URL = 'https://api.open-meteo.com';
const BEAT = SECOND / 2;

function likeThisComputer(): PhoneOptions {
  const { timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return { now: Date.now(), zone: timeZone, uses24Hour: !hour12 };
}

const saved = loadPreview();

// A browser that a test drives never spends the key.
const tomTomKey: string | undefined = navigator.webdriver
  ? undefined
  : import.meta.env.TOMTOM_API_KEY;

export const hasLiveTraffic = Boolean(tomTomKey);

export const choices: Choices = saved?.choices ?? {
  speed: window.phoneOptions ? 0 : 1,
  liveWeather: false,
};

export const phone = createVirtualPhone({
  permissions: {
    ...everyPermission('askable'),
    lockScreen: 'granted',
    backgroundRefresh: 'granted',
  },
  ...(window.phoneOptions ?? likeThisComputer()),
  saved: saved?.phone,
});

export function setLiveWeather(isLive: boolean): void {
  choices.liveWeather = isLive;
  phone.use({
    weather: isLive
      ? createOpenMeteoWeather({ baseUrl: FREE_WEATHER_URL })
      : phone.weather,
  });
}

function keepTime(since: number): void {
  setTimeout(async () => {
    const now = Date.now();
    if (choices.speed > 0) await phone.advance((now - since) * choices.speed);
    keepTime(now);
  }, BEAT);
}

export async function switchOn(): Promise<void> {
  phone.use({ share: withDownloads(phone.share) });
  setLiveWeather(choices.liveWeather);
  if (tomTomKey) {
    phone.use({
      routing: createTomTomRouting({ apiKey: tomTomKey, now: Date.now }),
    });
  }

  // While the page was closed the app was dead, and time went on.
  phone.kill();
  if (saved && choices.speed > 0) {
    await phone.advance(Date.now() - saved.savedAt);
  }
  await phone.launch();

  keepTime(Date.now());
  const save = (): void => savePreview(phone.save(), choices);
  addEventListener('pagehide', save);
  document.addEventListener('visibilitychange', save);
}
