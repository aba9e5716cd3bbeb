import type { setArticlePicture, setSpeciesPicture } from '@fishing-permits/domain/api/guides';
import ImageUp from 'lucide-react-native/icons/image-up';
import type { ReactNode } from 'react';
import { upload } from '@/data/api';
import { useUpload } from '@/data/use-upload';
import { useWords } from '@/i18n/use-words';
import { pickPictures } from '@/platform/pick-pictures';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

interface PictureUploadProps {
  endpoint: typeof setSpeciesPicture | typeof setArticlePicture;
  id: string;
  /** The present picture. */
  children: ReactNode;
}

export function PictureUpload({ endpoint, id, children }: PictureUploadProps): ReactNode {
  const t = useWords('guideEditor');
  const toast = useToast();
  const replace = useUpload(pickPictures, async ({ content }) => {
    await upload(content, endpoint, { params: { id } });
    toast(t('pictureSaved'));
  });
  return (
    <Card>
      {children}
      <ErrorBanner error={replace.error} />
      <Button
        variant="tinted"
        label={t('choosePicture')}
        icon={ImageUp}
        busy={replace.isPending}
        onPress={replace.pick}
      />
      <Text variant="caption" centered>
        {t('pictureHint')}
      </Text>
    </Card>
  );
}
