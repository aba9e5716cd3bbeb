export { EditArticleListScreen as default } from '@/features/guides/editors/list-screens';
