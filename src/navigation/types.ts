// Every route and its parameters. `useNavigation()` is typed from these.

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TripDraft } from '../domain/draft';
import type { PaidFeature } from '../helpers/paidFeatures';

export type TabParams = {
  Home: undefined;
  Queue: undefined;
  History: undefined;
  Places: undefined;
  Settings: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TripEditor: { tripId?: string } | undefined;
  MapConfirmation: { draft: TripDraft } | { tripId: string };
  StartAddress: undefined;
  Template: { templateId: string };
  Recap: undefined;
  Insights: undefined;
  Export: undefined;
  PlaceEditor: { placeId?: string } | undefined;
  Calendars: undefined;
  MeetingKeywords: undefined;
  AppIcon: undefined;
  Privacy: undefined;
  DeveloperInfo: undefined;
  /** With no feature, it offers the tier as a whole. */
  Paywall: { feature?: PaidFeature };
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
