// Edits the words that mark a calendar event as an important meeting.

import isEqual from 'fast-deep-equal';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import SettingsGroup from '../../components/settings/SettingsGroup';
import AppText from '../../components/ui/AppText';
import Badge from '../../components/ui/Badge';
import Button from '../../components/ui/Button';
import Screen from '../../components/ui/Screen';
import TextField from '../../components/ui/TextField';
import { useAppView, useEngine } from '../../context/EngineContext';
import { settingsSchema } from '../../domain/records/settings';
import { readKeywords } from '../../helpers/keywordList';
import { PAID_FEATURE_NAMES } from '../../helpers/paidFeatures';
import { useCommand } from '../../hooks/useCommand';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { spacing } from '../../theme/theme';

export default function MeetingKeywordsScreen(): ReactElement {
  const engine = useEngine();
  const { run, busy } = useCommand();
  const saved = useAppView(view => view.settings.meetingKeywords);
  const [text, setText] = useState(saved.join(', '));
  const meetingKeywords = readKeywords(text);
  const close = useDiscardGuard(!isEqual(meetingKeywords, saved));
  const { error } =
    settingsSchema.shape.meetingKeywords.safeParse(meetingKeywords);

  return (
    <Screen
      title={PAID_FEATURE_NAMES.meetings}
      footer={
        <Button
          label="Save"
          busy={busy}
          disabled={!!error}
          onPress={() =>
            run(() => engine.changeSettings({ meetingKeywords }), close)
          }
        />
      }
    >
      <AppText variant="small" color="secondary">
        An event with one of these in its title is marked important, and gets 5
        more minutes of buffer.
      </AppText>
      <TextField
        label="Keywords"
        hint="Separate them with commas. They match whole words, in any case."
        placeholder="interview, board meeting"
        value={text}
        error={error?.issues[0]?.message}
        multiline
        autoCapitalize="none"
        style={styles.field}
        onChangeText={setText}
      />
      {!error && (
        <SettingsGroup label="Looking for">
          <View style={styles.keywords}>
            {meetingKeywords.map(keyword => (
              <Badge key={keyword} label={keyword} icon={Star} tint="action" />
            ))}
          </View>
          {meetingKeywords.length === 0 && (
            <AppText variant="small">
              Nothing. No event will be marked important.
            </AppText>
          )}
        </SettingsGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 96,
    maxHeight: 200,
    paddingTop: spacing.m,
    verticalAlign: 'top',
  },
  keywords: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.s,
    paddingTop: spacing.xs,
  },
});
