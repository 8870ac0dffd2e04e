import type { ReactElement } from 'react';
import type { Preview } from '../createPreview';
import { Choice, Row, Section } from './controls';

export function PhoneSection({ preview }: { preview: Preview }): ReactElement {
  const { clock, device, network } = preview.services;
  const { phone } = preview.state;
  return (
    <Section title="Phone">
      <Choice
        label="Network"
        options={{ Online: true, Offline: false }}
        value={phone.isOnline}
        onChange={network.setOnline}
      />
      <Choice
        label="Free storage"
        options={{ '32 GB': 32e9, '5 MB': 5e6 }}
        value={phone.device.freeStorageBytes}
        onChange={device.setFreeStorageBytes}
      />
      <Choice
        label="Battery"
        options={{ '85%': 0.85, '18%': 0.18, '4%': 0.04 }}
        value={phone.device.battery.level}
        onChange={level => device.setBatteryState({ level, isCharging: false })}
      />
      <Row label="Clock">
        <output>{new Date(clock.getTimeMs()).toLocaleTimeString()}</output>
        <button onClick={() => preview.skipTime(60_000)}>+1 min</button>
        <button onClick={() => preview.skipTime(600_000)}>+10 min</button>
      </Row>
    </Section>
  );
}
