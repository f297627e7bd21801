// Lets any screen show a passing message: `useToast()({ message, action })`.
// A new one replaces the last.

import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import Toast, { type ToastContent } from '../components/ui/Toast';
import { createGuardedContext } from './guardedContext';

const [Provider, useToast] =
  createGuardedContext<(content: ToastContent) => void>('toast');
export { useToast };

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);
  const handleClose = useCallback(() => setContent(null), []);

  return (
    <Provider value={setContent}>
      {children}
      {content && <Toast content={content} onClose={handleClose} />}
    </Provider>
  );
}
