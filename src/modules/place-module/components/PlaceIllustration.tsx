import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { NavyGradient } from '@/components/NavyGradient';
import { RADIUS, SPACE } from '@/constants/sizes';

interface PlaceIllustrationProps {
  icon: IconName;
}

export function PlaceIllustration({ icon }: PlaceIllustrationProps): ReactElement {
  return (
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
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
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
});
