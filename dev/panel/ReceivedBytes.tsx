import { useSyncExternalStore, type ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { PairedDevice } from '@/lib/devices';

import { PAIRED_ROVERS, type FakeRoverLink } from '../FakeRoverLink';

const VISIBLE_CHAR_COUNT = 22;

function RoverBytes({
  rover,
  roverLink,
}: {
  rover: PairedDevice;
  roverLink: FakeRoverLink;
}): ReactNode {
  const chars = useSyncExternalStore(roverLink.onWrite, () =>
    roverLink.getWrittenChars(rover.address),
  );
  return (
    <Text variant="monoSmall" color="textMuted">
      {`${rover.name}: ${chars.slice(-VISIBLE_CHAR_COUNT)}`}
    </Text>
  );
}

export function ReceivedBytes({ roverLink }: { roverLink: FakeRoverLink }): ReactNode {
  return (
    <Card title="Bytes received">
      {PAIRED_ROVERS.map((rover) => (
        <RoverBytes key={rover.address} rover={rover} roverLink={roverLink} />
      ))}
    </Card>
  );
}
