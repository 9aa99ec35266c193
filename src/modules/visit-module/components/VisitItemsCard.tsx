import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { KIND_ICONS } from '@/components/record-styles';
import { Stack } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useFormatters } from '@/hooks/useFormatters';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { PhotoThumbnail } from '@/modules/photo-module/components/PhotoThumbnail';

import type { ItemContent } from '../utils/visit-content';
import { ItemSummary } from './ItemSummary';

interface VisitItemsCardProps {
  items: ItemContent[];
  currency: string;
}

export function VisitItemsCard({ items, currency }: VisitItemsCardProps): ReactElement {
  const navigation = useStackNavigation();
  const { formatMoney } = useFormatters();
  return (
    <Card isFlush>
      {items.map(({ id, name, kind, priceMinor, rating, flag, notes, photo }, index) => {
        const thumbnail = (
          <PhotoThumbnail fileName={photo?.fileName} fallbackIcon={KIND_ICONS[kind]} size={48} />
        );
        return (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <Stack isRow gap="md" style={styles.row}>
              {photo ? (
                <Touchable
                  label={strings.visit.detail.formatViewPhoto(name)}
                  onPress={() =>
                    navigation.navigate('PhotoViewer', {
                      fileNames: [photo.fileName],
                      initialIndex: 0,
                    })
                  }
                >
                  {thumbnail}
                </Touchable>
              ) : (
                thumbnail
              )}
              <ItemSummary
                title={name}
                price={priceMinor === null ? null : formatMoney(priceMinor, currency)}
                rating={rating}
                flag={flag}
                notes={notes}
              />
            </Stack>
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', padding: SPACE.md },
});
