import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { NavyGradient } from '@/components/NavyGradient';
import { Stack } from '@/components/Stack';
import { BAR_MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/sizes';

interface FirstUseMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons that offer a way forward. */
  children: ReactNode;
}

/** The illustrated state of a tab that has no places. */
export function FirstUseMessage({
  icon,
  title,
  message,
  children,
}: FirstUseMessageProps): ReactElement {
  return (
    <Stack gap="sm" style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <Card style={[styles.sideCard, styles.leftCard]}>
          <Icon name="local-pizza" size={40} color="inactiveIcon" />
        </Card>
        <NavyGradient style={styles.centreCard}>
          <Icon name={icon} size={56} color="gold" />
        </NavyGradient>
        <Card style={[styles.sideCard, styles.rightCard]}>
          <Icon name="ramen-dining" size={40} color="inactiveIcon" />
        </Card>
      </View>
      <AppText
        role="heading"
        variant="heading"
        isCentered
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {title}
      </AppText>
      <AppText color="mutedText" isCentered>
        {message}
      </AppText>
      <Stack gap="md" style={styles.actions}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.lg },
  illustration: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginBottom: SPACE.xl,
  },
  centreCard: {
    zIndex: 1,
    width: 108,
    height: 132,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  sideCard: {
    width: 92,
    height: 108,
    justifyContent: 'center',
    marginHorizontal: -SPACE.xl,
    marginBottom: -SPACE.sm,
  },
  leftCard: { alignItems: 'flex-start', transform: [{ rotate: '-12deg' }] },
  rightCard: { alignItems: 'flex-end', transform: [{ rotate: '12deg' }] },
  actions: { marginTop: SPACE.lg },
});
