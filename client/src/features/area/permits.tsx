import { localize } from '@fishing-permits/domain/languages';
import type { Area } from '@fishing-permits/domain/schemas/area';
import type { PermitProduct } from '@fishing-permits/domain/schemas/product';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/data/sync-status';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Group, Section } from '@/ui/group';
import { HStack } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useProductWords } from './product-words';

/** Free permits are given out even while the seller cannot take payments. */
export function productsOnSale({ products, takesPayments }: Area): PermitProduct[] {
  return products.filter(({ active, priceOre }) => active && (takesPayments || priceOre === 0));
}

function checkoutOf(area: Area, product?: PermitProduct): Href {
  return product ? `/checkout/${area.id}?productId=${product.id}` : `/checkout/${area.id}`;
}

export function Permits({ area, isPreview }: { area: Area; isPreview: boolean }): ReactNode {
  const t = useWords('area');
  const canBuy = useIsOnline() && !isPreview;
  const products = area.products.filter(({ active }) => active);
  const onSale = productsOnSale(area);

  return (
    <Section title={t('permits')}>
      {products.length === 0 && <Banner message={t('sellsNothing')} />}
      {onSale.length < products.length && <Banner tone="warning" message={t('noPayments')} />}
      {products.length > 0 && (
        <Group footer={area.catchReporting === 'required' ? t('reportRequired') : undefined}>
          {products.map((product) => (
            <ProductRow
              key={product.id}
              product={product}
              href={canBuy && onSale.includes(product) ? checkoutOf(area, product) : undefined}
            />
          ))}
        </Group>
      )}
    </Section>
  );
}

function ProductRow({ product, href }: { product: PermitProduct; href?: Href }): ReactNode {
  const t = useWords('area');
  const words = useProductWords();
  const { name, condition, dailyQuota, maxCompanions } = localize(product, useLanguage());
  const terms = [
    words.lengthUnlessNamed({ ...product, name }),
    condition,
    maxCompanions > 0 && t('companions', { count: maxCompanions }),
    dailyQuota !== null && t('quota', { count: dailyQuota }),
    words.closed(product.closedPeriods),
  ];
  return (
    <Row
      title={name}
      subtitle={terms.filter(Boolean).join('\n')}
      trailing={
        <Text bold tabular>
          {words.price(product.priceOre)}
        </Text>
      }
      href={href}
    />
  );
}

export function BuyBar({ area }: { area: Area }): ReactNode {
  const t = useWords('area');
  const words = useProductWords();
  const isOnline = useIsOnline();
  const onSale = productsOnSale(area);
  const lowestOre = area.takesPayments ? (area.lowestPriceOre ?? 0) : 0;

  return (
    <HStack gap="lg" wrap>
      {isOnline ? (
        <View>
          {onSale.length > 1 && lowestOre > 0 && <Text variant="caption">{t('from')}</Text>}
          <Text variant="headline" tabular>
            {words.price(lowestOre)}
          </Text>
        </View>
      ) : (
        <Text variant="secondary" style={styles.half}>
          {t('purchaseNeedsConnection')}
        </Text>
      )}
      <View style={styles.half}>
        <Button
          label={t('buy')}
          href={checkoutOf(area, onSale.length === 1 ? onSale[0] : undefined)}
          disabled={!isOnline}
        />
      </View>
    </HStack>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 150 } });
