export { ArticleEditorScreen as default } from '@/features/guides/editors/article-editor-screen';
