import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Column,
  Icon,
  navigateBack,
  QueryFallback,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  showToast,
  Text,
} from '@/components/ui';
import { useAccount, useAccountRefresh } from '@/features/account';
import type { ProductId } from '@/lib/device';
import { getErrorText } from '@/lib/i18n';
import { useAppMutation, useIsOnline } from '@/lib/query';

import { BalanceHero } from './balance-hero';
import { PackageOption } from './package-option';
import { PurchasesUnavailable } from './purchases-unavailable';
import { useBuyPackage, useProducts } from './purchases.queries';
import { CREDITS_BY_PRODUCT, restorePurchases } from './purchases.service';

const BENEFIT_KEYS = ['benefits.noSubscription', 'benefits.noExpiry', 'benefits.refund'] as const;

/** Opens the store, which closes by itself after a purchase so that the translation can start. */
export function openCreditsForTranslation(): void {
  router.push('/credits?purpose=translation');
}

export function CreditsScreen(): ReactElement {
  const { purpose } = useLocalSearchParams<{ purpose?: 'translation' }>();
  const { t } = useTranslation('credits');
  const isOnline = useIsOnline();
  const accountQuery = useAccountRefresh();
  const account = useAccount().data;
  const productsQuery = useProducts();
  const purchase = useBuyPackage();
  const restore = useAppMutation(restorePurchases);
  const [selectedProductId, setSelectedProductId] = useState<ProductId>('credits_5');

  const products = productsQuery.data;
  const selectedProduct = products?.find(({ id }) => id === selectedProductId) ?? products?.[0];
  const error = purchase.error ?? accountQuery.error;

  function buyProduct(productId: ProductId): void {
    purchase.mutate(productId, {
      onSuccess: (status) => {
        if (status !== 'purchased') return;
        showToast({ text: t('added', { count: CREDITS_BY_PRODUCT[productId] }) });
        if (purpose === 'translation') navigateBack();
      },
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('title')} backIcon="close" />}
      footer={
        selectedProduct && (
          <>
            <Button
              label={t('buy', {
                quantity: CREDITS_BY_PRODUCT[selectedProduct.id],
                price: selectedProduct.displayPrice,
              })}
              onPress={() => buyProduct(selectedProduct.id)}
              isLoading={purchase.isPending}
              isDisabled={!isOnline}
            />
            <Button
              variant="text"
              label={t('restore')}
              onPress={() =>
                restore.mutate(undefined, { onSuccess: () => showToast({ text: t('restored') }) })
              }
              isLoading={restore.isPending}
              isDisabled={!isOnline}
            />
          </>
        )
      }
    >
      <BalanceHero />
      {!isOnline && products && <Banner tone="warning" icon="cloud-offline" text={t('offline')} />}
      {isOnline && error && <Banner tone="danger" text={getErrorText(error)} />}
      {purchase.data === 'pending' && <Banner icon="time" text={t('pending')} />}
      {purchase.data === 'unconfirmed' && <Banner icon="time" text={t('unconfirmed')} />}
      {!products && <QueryFallback query={productsQuery} />}
      {products?.length === 0 && <PurchasesUnavailable />}
      {selectedProduct && (
        <>
          <SectionHeader title={t('choosePackage')} />
          <Column role="radiogroup" aria-label={t('choosePackage')} gap={12}>
            {products?.map((product) => (
              <PackageOption
                key={product.id}
                product={product}
                isSelected={product === selectedProduct}
                onSelect={() => setSelectedProductId(product.id)}
              />
            ))}
          </Column>
          <Column gap={8}>
            {BENEFIT_KEYS.map((key) => (
              <Row key={key} gap={8}>
                <Icon name="checkmark" size={18} color="primary" />
                <Text>{t(key)}</Text>
              </Row>
            ))}
          </Column>
        </>
      )}
      {account?.isAnonymous && account.credits > 0 && (
        <Banner
          icon="mail"
          text={t('emailOffer.text')}
          action={{ label: t('emailOffer.action'), onPress: () => router.push('/settings/email') }}
        />
      )}
    </Screen>
  );
}
