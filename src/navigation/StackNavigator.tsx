// Onboarding until it is done, then the tabs and the screens that open over them.

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useAppView } from '../context/EngineContext';
import ExportScreen from '../screens/history/ExportScreen';
import InsightsScreen from '../screens/history/InsightsScreen';
import RecapScreen from '../screens/history/RecapScreen';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import PaywallScreen from '../screens/paywall/PaywallScreen';
import PlaceEditorScreen from '../screens/places/PlaceEditorScreen';
import TemplateScreen from '../screens/queue/TemplateScreen';
import AppIconScreen from '../screens/settings/AppIconScreen';
import CalendarsScreen from '../screens/settings/CalendarsScreen';
import DeveloperInfoScreen from '../screens/settings/DeveloperInfoScreen';
import MeetingKeywordsScreen from '../screens/settings/MeetingKeywordsScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import MapConfirmationScreen from '../screens/trip/MapConfirmationScreen';
import StartAddressScreen from '../screens/trip/StartAddressScreen';
import TripEditorScreen from '../screens/trip/TripEditorScreen';
import ScreenBoundary from './ScreenBoundary';
import TabNavigator from './TabNavigator';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

export default function StackNavigator(): ReactElement {
  const isOnboarded = useAppView(view => view.settings.onboarded);

  return (
    <Stack.Navigator
      screenLayout={({ children }) => (
        <ScreenBoundary>{children}</ScreenBoundary>
      )}
      screenOptions={{ headerShown: false }}
    >
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="TripEditor" component={TripEditorScreen} />
          <Stack.Screen name="StartAddress" component={StartAddressScreen} />
          <Stack.Screen name="Template" component={TemplateScreen} />
          <Stack.Screen name="Recap" component={RecapScreen} />
          <Stack.Screen name="Insights" component={InsightsScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
          <Stack.Screen name="Calendars" component={CalendarsScreen} />
          <Stack.Screen
            name="MeetingKeywords"
            component={MeetingKeywordsScreen}
          />
          <Stack.Screen name="AppIcon" component={AppIconScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="DeveloperInfo" component={DeveloperInfoScreen} />
          {/* They only rise like modals: a real one would cover dialogs and toasts. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
            <Stack.Screen
              name="MapConfirmation"
              component={MapConfirmationScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
