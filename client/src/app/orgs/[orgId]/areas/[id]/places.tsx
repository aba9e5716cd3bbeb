export { PlacesScreen as default } from '@/features/area-editor/places-screen';
