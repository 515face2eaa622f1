import type { ReactNode } from 'react';

import { useNavigate } from '@/hooks/useNavigate';

import { BackButton } from './BackButton';
import { Header, HeaderTitle } from './Header';
import { StopButton } from './StopButton';

interface PageHeaderProps {
  title: string;
  /** Replaces STOP. */
  action?: ReactNode;
}

export function PageHeader({ title, action }: PageHeaderProps): ReactNode {
  const { goBack } = useNavigate();
  return (
    <Header>
      <BackButton onPress={goBack} />
      <HeaderTitle>{title}</HeaderTitle>
      {action ?? <StopButton />}
    </Header>
  );
}
