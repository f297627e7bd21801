// Lets any screen ask a question in a sheet: `useDialog()({ title, actions })`.
// While it is open, screen readers cannot reach what lies behind it.

import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Dialog, { type Question } from '../components/ui/Dialog';
import { createGuardedContext } from './guardedContext';

const [Provider, useDialog] =
  createGuardedContext<(question: Question) => void>('dialog');
export { useDialog };

export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [question, setQuestion] = useState<Question | null>(null);
  const handleClose = useCallback(() => setQuestion(null), []);

  return (
    <Provider value={setQuestion}>
      <View
        aria-hidden={question !== null}
        collapsable={false}
        style={styles.behind}
      >
        {children}
      </View>
      {question && <Dialog {...question} onClose={handleClose} />}
    </Provider>
  );
}

const styles = StyleSheet.create({
  behind: { flex: 1 },
});
