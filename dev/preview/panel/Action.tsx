// A button that does something to the virtual phone.

import type { ComponentProps, ReactElement } from 'react';
import { act } from '../usePhone';

interface Props extends ComponentProps<'button'> {
  run: () => unknown;
}

export default function Action({ run, ...button }: Props): ReactElement {
  return <button type="button" onClick={() => act(run)} {...button} />;
}
