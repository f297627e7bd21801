// The preview's page: the phone, what it shows outside the app, and the controls.

import type { ReactElement } from 'react';
import PhoneFrame from './frame/PhoneFrame';
import './preview.css';
import { usePhone } from './usePhone';

export default function Preview(): ReactElement {
  usePhone();
  return (
    <div className="preview">
      <PhoneFrame />
    </div>
  );
}
