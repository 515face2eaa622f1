import type { ReactNode } from 'react';

import { PageHeader } from '@/components/frame/PageHeader';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useNavigate } from '@/hooks/useNavigate';

export default function NotFoundRoute(): ReactNode {
  const { goHome } = useNavigate();
  return (
    <Screen>
      <PageHeader title="Trundle" />
      <Notice icon="notFound" title="Page not found" message="That link leads nowhere in this app.">
        <Button label="Go to Home" variant="primary" onPress={goHome} />
      </Notice>
    </Screen>
  );
}
