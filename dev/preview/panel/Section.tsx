// One titled group of the panel's controls, which can be folded away.

import type { PropsWithChildren, ReactElement } from 'react';

interface Props extends PropsWithChildren {
  title: string;
  /** A few words on how things stand. */
  status?: string;
  folded?: boolean;
}

export default function Section({
  title,
  status,
  folded,
  children,
}: Props): ReactElement {
  return (
    <details open={!folded} aria-label={title}>
      <summary>
        <span className="label">{title}</span>
        <span className="status">{status}</span>
      </summary>
      <div className="controls">{children}</div>
    </details>
  );
}
