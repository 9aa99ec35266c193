import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { NavyGradient } from './NavyGradient';
import { Stack } from './Stack';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Gives the compact header of a pushed screen. Without it, the header is the large one of a tab. */
  onBack?: () => void;
  /** Shows a cross in place of the back arrow, as editors do. */
  isEditor?: boolean;
  actions?: ReactNode;
  /** A search input or a segmented control below the title. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  isEditor,
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <NavyGradient
      style={[
        styles.header,
        !onBack && styles.large,
        { paddingTop: insets.top + (onBack ? SPACE.sm : SPACE.md) },
      ]}
    >
      <Stack isRow gap="sm">
        {onBack && (
          <IconButton
            variant="header"
            icon={isEditor ? 'close' : 'arrow-back'}
            label={isEditor ? strings.common.close : strings.common.back}
            onPress={onBack}
          />
        )}
        <Stack isFilling style={styles.titles}>
          <AppText
            role="heading"
            variant={onBack ? 'title' : 'display'}
            color="gold"
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="secondary"
              color="onHeaderMuted"
              numberOfLines={onBack ? 1 : 2}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </Stack>
        {actions}
      </Stack>
      {children}
    </NavyGradient>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  large: {
    paddingBottom: SPACE.lg,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  titles: { paddingLeft: SPACE.xs },
});
