export { SpeciesScreen as default } from '@/features/guides/species-screen';
