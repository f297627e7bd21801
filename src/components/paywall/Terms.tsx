// How the subscription renews, and the links that the App Store requires.

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { useCommand } from '../../hooks/useCommand';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Row from '../ui/Row';

const STANDARD_LICENCE_URL =
  'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

export default function Terms(): ReactElement {
  const navigation = useNavigation();
  const { run } = useCommand();
  return (
    <View>
      <AppText variant="caption" color="secondary">
        Lifetime and monthly hold the same features, including those added
        later. Payment is charged to your Apple Account. The subscription renews
        each month at the price shown, unless you cancel it in your App Store
        settings at least 24 hours before it is due.
      </AppText>
      <Row>
        <Button
          label="Privacy"
          variant="text"
          onPress={() => navigation.navigate('Privacy')}
        />
        <Button
          label="Terms of use"
          variant="text"
          onPress={() => run(() => Linking.openURL(STANDARD_LICENCE_URL))}
        />
      </Row>
    </View>
  );
}
