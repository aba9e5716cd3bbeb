import { localize } from '@fishing-permits/domain/languages';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useProductWords } from '@/features/area/product-words';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/use-strings';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import type { AreaPageProps } from './area-page';
import { ProductForm } from './product-form';
import { productStrings } from './product-strings';
import { PRODUCT_TEMPLATES, type ProductTemplate } from './product-templates';

export function Products({ area, params }: AreaPageProps): ReactNode {
  const t = useStrings(productStrings);
  const language = useLanguage();
  const words = useProductWords();
  const [open, setOpen] = useState<(ProductTemplate & { id?: string }) | 'templates'>();
  const close = (): void => setOpen(undefined);
  return (
    <>
      <Group title={t('products')} footer={t('note')}>
        {[...area.products, ...area.retiredProducts].map((product) => (
          <Row
            key={product.id}
            title={localize(product, language).name}
            subtitle={words.length(product)}
            value={product.active ? words.price(product.priceOre) : t('retired')}
            onPress={() => setOpen(product)}
          />
        ))}
        <Row icon={Plus} color="accent" title={t('add')} onPress={() => setOpen('templates')} />
      </Group>
      {open === 'templates' && (
        <Sheet title={t('start')} onClose={close}>
          <Group>
            {PRODUCT_TEMPLATES.map((template) => (
              <Row
                key={template.name}
                title={localize(template, language).name}
                subtitle={words.length(template)}
                onPress={() => setOpen(template)}
              />
            ))}
          </Group>
        </Sheet>
      )}
      {typeof open === 'object' && <ProductForm params={params} product={open} onClose={close} />}
    </>
  );
}
