import { type ProductWords, productWordsIn } from '@fishing-permits/domain/product-words';
import { useLanguage } from '@/i18n/language';

export function useProductWords(): ProductWords {
  return productWordsIn(useLanguage());
}
