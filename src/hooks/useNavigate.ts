import { router, type Href } from 'expo-router';

import type { Mode } from '@/lib/commands';

import { useStores } from './useStores';

export interface NavigateActions {
  openScreen: (href: Href) => void;
  switchMode: (mode: Mode) => void;
  goBack: () => void;
  goHome: () => void;
}

/** Navigation that writes any due Stop first, so that it does not wait for the next screen. */
export function useNavigate(): NavigateActions {
  const { drive } = useStores();

  function stopAndNavigate(navigate: () => void): void {
    drive.getState().stopDriving('leave');
    navigate();
  }

  // router.navigate('/') would push a second Home.
  const goHome = (): void => stopAndNavigate(() => router.dismissTo('/'));

  return {
    openScreen: (href) => stopAndNavigate(() => router.navigate(href)),
    switchMode: (mode) => stopAndNavigate(() => router.replace(`/${mode}`)),
    goBack: () => (router.canGoBack() ? stopAndNavigate(router.back) : goHome()),
    goHome,
  };
}
