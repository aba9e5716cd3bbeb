export { ArticleScreen as default } from '@/features/guides/article-screen';
