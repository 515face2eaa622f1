import type { ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import logoImage from '@assets/images/logo.png';
import heroImage from '@assets/images/rover-hero.webp';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/metrics';

import { FloorGrid } from '../frame/FloorGrid';
import { Header, HeaderTitle } from '../frame/Header';
import { Screen } from '../frame/Screen';
import { StopButton } from '../frame/StopButton';
import { ToastArea } from '../frame/ToastArea';
import { ConnectionBanner } from './ConnectionBanner';
import { HomeTiles } from './HomeTiles';

export function HomeScreen(): ReactNode {
  const { isLandscape } = useLayout();

  return (
    <Screen>
      <Header>
        <Image source={logoImage} fadeDuration={0} style={styles.logo} />
        <HeaderTitle>Trundle</HeaderTitle>
        <StopButton />
      </Header>
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <View style={styles.hero}>
          <FloorGrid scrollDirection={0} />
          <Image source={heroImage} resizeMode="contain" style={styles.heroImage} />
          <ToastArea edge="top" />
        </View>
        <ScrollView
          style={isLandscape ? styles.landscapeMenu : styles.portraitMenu}
          contentContainerStyle={styles.menuContent}
        >
          <ConnectionBanner />
          <HomeTiles />
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 40, height: 40 },
  body: { flex: 1, gap: SPACING.sm },
  landscapeBody: { flexDirection: 'row' },
  hero: { flex: 1, minHeight: 96 },
  heroImage: { position: 'absolute', width: '100%', height: '100%' },
  portraitMenu: { flexGrow: 0 },
  landscapeMenu: { flexGrow: 0, width: '47%', minWidth: 356, maxWidth: 480 },
  menuContent: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
});
