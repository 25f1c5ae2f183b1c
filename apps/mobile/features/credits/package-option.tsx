import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Row, SelectionMark, Text, Touchable } from '@/components/ui';
import type { StoreProduct } from '@/lib/device';
import { useFormatter } from '@/lib/i18n';
import { useIsLargeText, usePalette } from '@/lib/theme';

import { CREDITS_BY_PRODUCT } from './purchases.service';

interface PackageOptionProps {
  product: StoreProduct;
  isSelected: boolean;
  onSelect: () => void;
}

export function PackageOption({ product, isSelected, onSelect }: PackageOptionProps): ReactElement {
  const { t } = useTranslation('credits');
  const { formatCurrency } = useFormatter();
  const { foreground, background } = usePalette().tones.primary;
  const isLargeText = useIsLargeText();
  const creditCount = CREDITS_BY_PRODUCT[product.id];
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Card
        style={
          isSelected && {
            borderColor: foreground,
            borderWidth: 2,
            padding: 15,
            backgroundColor: background,
          }
        }
      >
        <Row isWrapping justify="flex-end">
          <SelectionMark isSelected={isSelected} />
          <Column gap={2} style={{ flexGrow: 1, flexBasis: isLargeText ? '80%' : '40%' }}>
            <Text variant="rowTitle">{t('translationCount', { count: creditCount })}</Text>
            {creditCount > 1 && (
              <Text variant="caption" color="secondary">
                {t('unitPrice', {
                  price: formatCurrency(product.price / creditCount, product.currencyCode),
                })}
              </Text>
            )}
          </Column>
          <Text variant="header">{product.displayPrice}</Text>
        </Row>
      </Card>
    </Touchable>
  );
}
