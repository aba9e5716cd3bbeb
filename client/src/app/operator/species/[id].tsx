export { SpeciesEditorScreen as default } from '@/features/guides/editors/species-editor-screen';
