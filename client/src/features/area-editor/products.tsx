import { localize } from '@fishing-permits/domain/languages';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useProductWords } from '@/features/area/product-words';
import { useLanguage } from '@/i18n/language';
import { useWords } from '@/i18n/use-words';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { QueryState } from '@/ui/states';
import type { AreaPageProps } from './area-page';
import { ProductForm } from './product-form';
import { type ProductTemplate, useProductTemplates } from './product-templates';

function Templates({ onChoose }: { onChoose: (template: ProductTemplate) => void }): ReactNode {
  const language = useLanguage();
  const words = useProductWords();
  return (
    <QueryState query={useProductTemplates()}>
      {(templates) => (
        <Group>
          {templates.map((template) => (
            <Row
              key={template.name}
              title={localize(template, language).name}
              subtitle={words.length(template)}
              onPress={() => onChoose(template)}
            />
          ))}
        </Group>
      )}
    </QueryState>
  );
}

export function Products({ area, params }: AreaPageProps): ReactNode {
  const t = useWords('productEditor');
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
          <Templates onChoose={setOpen} />
        </Sheet>
      )}
      {typeof open === 'object' && <ProductForm params={params} product={open} onClose={close} />}
    </>
  );
}
