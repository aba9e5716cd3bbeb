export { SpeciesScreen as default } from '@/features/area-editor/species-screen';
