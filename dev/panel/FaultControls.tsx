import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';

import type { FakeServices } from '../createFakeServices';
import { DEFAULT_CONNECT_DELAY_MS, PAIRED_ROVERS } from '../FakeRoverLink';
import { ButtonRow } from './ButtonRow';

const SLOW_CONNECT_DELAY_MS = 12_000;
const LOW_ENERGY_ROVER = {
  name: 'JDY-23',
  address: '11:89:9A:A3:40:52',
  bonded: true,
  isLowEnergyOnly: true,
};

type SetFault = (services: FakeServices, isOn: boolean) => void;

const FAULTS: Record<string, SetFault> = {
  'Slow connect': ({ roverLink }, isOn) =>
    roverLink.setConnectDelay(isOn ? SLOW_CONNECT_DELAY_MS : DEFAULT_CONNECT_DELAY_MS),
  Refusal: ({ roverLink }, isOn) => roverLink.setRefusing(isOn),
  'Write error': ({ roverLink }, isOn) => roverLink.setWriteBehavior(isOn ? 'fail' : 'succeed'),
  'Low Energy device': ({ roverLink }, isOn) =>
    roverLink.setDevices(isOn ? [...PAIRED_ROVERS, LOW_ENERGY_ROVER] : [...PAIRED_ROVERS]),
  'Bluetooth denied': ({ bluetooth }, isOn) => bluetooth.setPermissionGranted(!isOn),
  'Microphone denied': ({ speech }, isOn) => speech.setPermission(isOn ? 'denied' : 'granted'),
  'App in background': ({ appLifecycle }, isOn) => appLifecycle.setForeground(!isOn),
};

interface FaultControlsProps {
  services: FakeServices;
  activeFaults: ReadonlySet<string>;
  onChange: (activeFaults: ReadonlySet<string>) => void;
}

export function FaultControls({ services, activeFaults, onChange }: FaultControlsProps): ReactNode {
  const { bluetooth, roverLink } = services;

  function switchBluetoothOff(): void {
    bluetooth.setAdapterStatus('off');
    roverLink.dropConnection();
  }

  function updateActiveFaults(label: string, isOn: boolean): void {
    const otherFaults = [...activeFaults].filter((other) => other !== label);
    onChange(new Set(isOn ? [...otherFaults, label] : otherFaults));
  }

  return (
    <Card title="Faults">
      <ButtonRow>
        <Button label="Drop the link" onPress={() => roverLink.dropConnection()} />
        <Button label="Bluetooth off" onPress={switchBluetoothOff} />
        <Button label="Garbled reply" onPress={() => roverLink.emitData('\xf8\x80\r\n')} />
      </ButtonRow>
      {Object.entries(FAULTS).map(([label, setFault]) => (
        <SwitchRow
          key={label}
          label={label}
          isOn={activeFaults.has(label)}
          onChange={(isOn) => {
            setFault(services, isOn);
            updateActiveFaults(label, isOn);
          }}
        />
      ))}
    </Card>
  );
}
