import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Header, HeaderTitle } from './Header';
import { Screen } from './Screen';
import { StopButton } from './StopButton';

/** Replaces a screen that failed to render. Unmounting that screen applied the stop rule. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <Header>
        <HeaderTitle>Trundle</HeaderTitle>
        <StopButton />
      </Header>
      <Notice
        icon="warning"
        title="Something went wrong"
        message="This screen couldn’t be shown. Your connection and your characters are unchanged."
      >
        <Button label="Try again" variant="primary" onPress={retry} />
      </Notice>
    </Screen>
  );
}
