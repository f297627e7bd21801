// Changes each permission, and how the phone's prompts are answered.

import type { ReactElement } from 'react';
import { PERMISSION_NAMES } from '../../../src/domain/permissions';
import { PERMISSION_LABELS } from '../permissionLabels';
import { phone } from '../previewPhone';
import Choice from './Choice';
import Section from './Section';

const STATUSES = {
  granted: 'Allowed',
  askable: 'Not asked',
  blocked: 'Denied',
  unavailable: 'Unavailable',
};

export default function PermissionControls(): ReactElement {
  const { permissions } = phone;
  const allowed = PERMISSION_NAMES.filter(name => permissions.allows(name));
  return (
    <Section
      title="Permissions"
      status={`${allowed.length} of ${PERMISSION_NAMES.length} allowed`}
      folded
    >
      <Choice
        label="Answer prompts with"
        value={permissions.answer}
        options={{ granted: 'Allow', blocked: 'Don’t allow' }}
        onChoose={answer => (permissions.answer = answer)}
      />
      {PERMISSION_NAMES.map(name => (
        <Choice
          key={name}
          label={PERMISSION_LABELS[name]}
          value={permissions.statuses[name]}
          options={STATUSES}
          onChoose={status => phone.setPermission(name, status)}
        />
      ))}
    </Section>
  );
}
