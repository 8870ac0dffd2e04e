import type { ReactElement } from 'react';
import type { PermissionName, PermissionStatus } from '../../../src/interfaces/PermissionService';
import type { Preview } from '../createPreview';
import { Choice, Section } from './controls';

const PERMISSION_NAMES: Record<string, PermissionName> = {
  Location: 'location',
  Background: 'backgroundLocation',
  Notifications: 'notifications',
};

export function PermissionSection({ preview }: { preview: Preview }): ReactElement {
  const { permissions } = preview.state.phone;
  return (
    <Section title="Permissions">
      {Object.entries(PERMISSION_NAMES).map(([label, name]) => (
        <Choice<PermissionStatus>
          key={name}
          label={label}
          options={{ Granted: 'granted', Denied: 'denied', 'Not asked': 'undetermined' }}
          value={permissions[name]}
          onChange={status => preview.changePermissions({ [name]: status })}
        />
      ))}
      <Choice
        label="Precision"
        options={{ Precise: true, Approximate: false }}
        value={permissions.isLocationPrecise}
        onChange={isLocationPrecise => preview.changePermissions({ isLocationPrecise })}
      />
    </Section>
  );
}
