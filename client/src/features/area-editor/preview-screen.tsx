import { Redirect } from 'expo-router';
import { AreaView } from '@/features/area/area-view';
import { areaPage } from './area-page';

export const PreviewScreen = areaPage(function Preview({ area, home }) {
  const { boundary, center } = area;
  if (!boundary || !center) return <Redirect href={`${home}/boundary`} />;
  return <AreaView area={{ ...area, boundary, center }} isPreview backTo={home} />;
});
