// One captioned surface. Tapping it opens Home, as it does on a phone.

import type { PropsWithChildren, ReactElement } from 'react';
import Action from '../panel/Action';
import { phone } from '../previewPhone';

interface Props extends PropsWithChildren {
  name: string;
  /** It takes half of the column. */
  half?: boolean;
}

export default function Surface({ name, half, children }: Props): ReactElement {
  return (
    <section aria-label={name} className={half ? 'half' : undefined}>
      <h2 className="label">{name}</h2>
      {children}
      <Action
        className="cover"
        aria-label={`Tap the ${name.toLowerCase()}`}
        run={() => phone.tapToOpen()}
      />
    </section>
  );
}
