import type { ComponentProps, ReactNode } from 'react';
import type { Upload } from '@/data/use-upload';
import { useWords } from '@/i18n/use-words';
import { ErrorBanner } from '@/ui/banner';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';

interface UploadGroupProps extends ComponentProps<typeof Group> {
  adding: Upload;
  addIcon: ComponentProps<typeof Row>['icon'];
  addLabel: string;
}

/** What has been uploaded, and a last row that adds more. */
export function UploadGroup({
  adding,
  addIcon,
  addLabel,
  children,
  ...group
}: UploadGroupProps): ReactNode {
  const t = useWords('areaEditor');
  return (
    <>
      <Group {...group}>
        {children}
        <Row
          icon={addIcon}
          color="accent"
          title={adding.isPending ? t('uploading') : addLabel}
          disabled={adding.isPending}
          onPress={adding.pick}
        />
      </Group>
      <ErrorBanner error={adding.error} />
    </>
  );
}
