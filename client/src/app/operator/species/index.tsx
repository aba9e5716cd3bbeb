export { EditSpeciesListScreen as default } from '@/features/guides/editors/list-screens';
