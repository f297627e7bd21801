// A notification as the phone draws it.

import type { PropsWithChildren, ReactElement } from 'react';
import AppMark from '../../../src/components/icon/AppMark';
import type { AlertText } from '../../../src/domain/plan/types';
import { phone } from '../previewPhone';

export default function Notice({
  title,
  body,
  children,
}: PropsWithChildren<AlertText>): ReactElement {
  return (
    <div className="tile notice">
      <AppMark {...phone.icon.chosen} size={38} />
      <div>
        <b>{title}</b>
        <div>{body}</div>
      </div>
      {children}
    </div>
  );
}
