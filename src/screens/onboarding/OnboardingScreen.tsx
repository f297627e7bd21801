// First launch: three cards that each explain a permission before asking for it.
// Every one can be declined.

import BellOff from 'lucide-react-native/icons/bell-off';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import Dial from '../../components/onboarding/Dial';
import Explanation from '../../components/onboarding/Explanation';
import OnboardingHeader from '../../components/onboarding/OnboardingHeader';
import { PROMPTS } from '../../components/onboarding/prompts';
import StartAddressSearch from '../../components/trip/StartAddressSearch';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Screen from '../../components/ui/Screen';
import { useAppView, useEngine } from '../../context/EngineContext';
import {
  CARD_OF,
  stepAfter,
  type OnboardingStep,
} from '../../helpers/onboardingSteps';
import { useCommand } from '../../hooks/useCommand';

export default function OnboardingScreen(): ReactElement {
  const engine = useEngine();
  const hasAlarms = useAppView(
    view => view.permissions.alarms !== 'unavailable'
  );
  const { run, busy } = useCommand();
  const [step, setStep] = useState<OnboardingStep>('location');
  const scroller = useRef<ScrollView>(null);
  const prompt = step === 'startAddress' ? null : PROMPTS[step];

  async function answer(allows: boolean): Promise<void> {
    if (allows && step !== 'startAddress') await engine.askPermission(step);
    const { permissions } = engine.getView();
    const next = stepAfter(step, permissions);
    if (next) {
      scroller.current?.scrollTo({ y: 0, animated: false });
      return setStep(next);
    }
    await engine.changeSettings({
      onboarded: true,
      calendarAutoStart: allows && permissions.calendar === 'granted',
    });
  }

  const moveOn = (): void => run(() => answer(false));

  return (
    <Screen
      scrollRef={scroller}
      footer={
        <>
          {prompt && (
            <Button
              label={prompt.allowLabel}
              busy={busy}
              onPress={() => run(() => answer(true))}
            />
          )}
          <Button label="Not now" variant="text" onPress={moveOn} />
        </>
      }
    >
      <OnboardingHeader card={CARD_OF[step]} />
      {prompt ? (
        <>
          <Dial
            icon={prompt.icon}
            tint={prompt.tint}
            minutes={prompt.minutes}
          />
          <Explanation title={prompt.title} message={prompt.message} />
        </>
      ) : (
        <>
          <Explanation
            title="Where do you usually start?"
            message="Without your location, Doorcue times each trip from this address."
          />
          <StartAddressSearch onSaved={moveOn} />
        </>
      )}
      {step === 'notifications' && !hasAlarms && (
        <Banner
          icon={BellOff}
          message="On this phone, alerts make no sound in silent mode."
        />
      )}
    </Screen>
  );
}
