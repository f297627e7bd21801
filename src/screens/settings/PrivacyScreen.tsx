// Says exactly what leaves the phone and who receives it, with their credits.

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import LinkRow from '../../components/settings/LinkRow';
import SettingsGroup from '../../components/settings/SettingsGroup';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Screen from '../../components/ui/Screen';
import { PAID_TIER_NAME } from '../../domain/tier';
import { spacing } from '../../theme/theme';

interface Recipient {
  label: string;
  paragraphs: string[];
  /** Addresses by their labels. */
  links?: Record<string, string>;
}

const isAndroid = Platform.OS === 'android';

const MAP_VENDOR = isAndroid
  ? { name: 'Google Maps', privacy: 'https://policies.google.com/privacy' }
  : {
      name: 'Apple Maps',
      privacy: 'https://www.apple.com/legal/privacy/data/en/apple-maps/',
    };

const RECIPIENTS: Recipient[] = [
  {
    label: 'Traffic and search: TomTom',
    paragraphs: [
      'To time a trip, also in the background: its exact start and destination, the arrival time, drive or walk, and any alternate route that you chose.',
      'To find a place: what you type in a search, and your position to about a kilometre.',
      "With calendar auto-start: an event's location text, once links, dial-ins, passcodes and rooms are taken out. Never its title, notes or guests.",
    ],
    links: {
      'Routes, traffic and search © TomTom':
        'https://docs.tomtom.com/legal/terms-and-conditions',
      "TomTom's privacy notice": 'https://www.tomtom.com/privacy/',
    },
  },
  {
    label: `The map: ${MAP_VENDOR.name}`,
    paragraphs: [
      `While a map is open, its tiles come from ${MAP_VENDOR.name}, which therefore sees the area on show.`,
    ],
    links: { [`${MAP_VENDOR.name} and privacy`]: MAP_VENDOR.privacy },
  },
  {
    label: 'Weather: Open-Meteo',
    paragraphs: [
      `Only with ${PAID_TIER_NAME} and weather on: the destination to about a kilometre, and not the time of the trip. Open-Meteo's logs can hold that position for 90 days.`,
      'Doorcue simplifies the forecast to rain, snow or neither.',
    ],
    links: {
      'Weather data by Open-Meteo.com': 'https://open-meteo.com/',
      'Licensed under CC BY 4.0':
        'https://creativecommons.org/licenses/by/4.0/',
    },
  },
  {
    label: 'Purchases',
    paragraphs: [
      isAndroid
        ? 'Nothing is sold on Android, so nothing goes to a store.'
        : 'Doorcue gives the App Store only an anonymous ID with a purchase. Apple takes the payment through your own account.',
    ],
  },
  {
    label: 'Nobody else',
    paragraphs: [
      "Like any website, these services see your phone's internet address. A shared ETA or an export goes only where you send it. Doorcue has no analytics, adverts or crash reports.",
    ],
  },
];

export default function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <Banner
        icon={ShieldCheck}
        title="No account and no server"
        message="Your places, trips, history and settings are kept on this phone. Only what is listed here leaves it."
      />
      {RECIPIENTS.map(({ label, paragraphs, links = {} }) => (
        <SettingsGroup key={label} label={label}>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} style={styles.paragraph}>
              {paragraph}
            </AppText>
          ))}
          {Object.entries(links).map(([name, url]) => (
            <LinkRow key={url} label={name} url={url} />
          ))}
        </SettingsGroup>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingVertical: spacing.xs },
});
