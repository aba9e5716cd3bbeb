import { deleteArticle, saveArticle, setArticlePicture } from '@fishing-permits/domain/api/guides';
import type { Article } from '@fishing-permits/domain/schemas/guides';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { api, mediaUrl } from '@/data/api';
import { unlessGone, useServerChange } from '@/data/api-query';
import { useArticles } from '@/data/catalogue';
import { syncNow, useSyncStatus } from '@/data/sync-status';
import { RequireOperator } from '@/features/shell/guards';
import { useWords } from '@/i18n/use-words';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { FormText } from '@/ui/form/form-text';
import { SubmitButton } from '@/ui/form/submit-button';
import { useLeaveGuard } from '@/ui/form/use-leave-guard';
import { useEditForm } from '@/ui/form/use-edit-form';
import { Picture } from '@/ui/picture';
import { Screen } from '@/ui/screen';
import { goBack } from '@/ui/screen-bar';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';
import { ARTICLE_PICTURE_RATIO } from '../guide-cards';
import { Markdown } from '../markdown';
import { MissingGuideScreen } from '../synced';
import { fieldIn, LanguageSections } from './language-sections';
import { PictureUpload } from './picture-upload';

const LIST = '/operator/articles';
const BLANK = { title: '', summary: '', body: '', translations: {} };

/** Without an `article`, the first save creates one under `id`. */
function ArticleEditor({ id, article }: { id: string; article: Article | undefined }): ReactNode {
  const t = useWords('guideEditor');
  const toast = useToast();
  const confirm = useConfirm();
  const [preview, setPreview] = useState<string>();
  const form = useEditForm(saveArticle.body, {
    isNew: !article,
    defaultValues: article ?? BLANK,
    async onSubmit(body) {
      await api(saveArticle, { params: { id }, body });
      await syncNow();
      toast(t('saved'));
    },
  });
  const removal = useServerChange(() => api(deleteArticle, { params: { id } }).catch(unlessGone));
  useLeaveGuard(form.hasUnsavedChanges && !removal.isSuccess);
  // Leaving is done in an effect, so that the guard against leaving has been switched off first.
  useEffect(() => {
    if (removal.isSuccess) goBack(LIST);
  }, [removal.isSuccess]);

  async function askToDelete({ title }: Article): Promise<void> {
    const question = { title: t('deleteTitle'), message: t('deleteMessage', { title }) };
    if (await confirm({ ...question, confirmLabel: t('delete'), destructive: true }))
      removal.mutate(undefined, { onSuccess: () => toast(t('deleted')) });
  }

  return (
    <Screen
      title={t(article ? 'editArticle' : 'newArticle')}
      backTo={LIST}
      actions={<SubmitButton form={form} label={t(article ? 'save' : 'publish')} />}
    >
      {article && (
        <PictureUpload endpoint={setArticlePicture} id={id}>
          {article.imageUrl ? (
            <Picture
              source={mediaUrl(article.imageUrl)}
              alt=""
              aspectRatio={ARTICLE_PICTURE_RATIO}
            />
          ) : null}
        </PictureUpload>
      )}
      <LanguageSections>
        {(language) => (
          <>
            <FormText form={form} name={fieldIn(language, 'title')} label={t('title')} />
            <FormText form={form} name={fieldIn(language, 'summary')} label={t('summary')} />
            <FormText
              form={form}
              name={fieldIn(language, 'body')}
              kind="multiline"
              label={t('body')}
              hint={t('bodyHint')}
            />
            <Button
              variant="tinted"
              label={t('preview')}
              onPress={() => setPreview(form.getValues(fieldIn(language, 'body')) ?? '')}
            />
          </>
        )}
      </LanguageSections>
      <ErrorBanner error={removal.error} />
      {article && (
        <Button
          variant="danger"
          label={t('delete')}
          busy={removal.isPending}
          onPress={() => void askToDelete(article)}
        />
      )}
      {preview !== undefined && (
        <Sheet title={t('preview')} onClose={() => setPreview(undefined)}>
          <Markdown>{preview}</Markdown>
        </Sheet>
      )}
    </Screen>
  );
}

export function ArticleEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const articles = useArticles();
  const { isFirstSyncPending } = useSyncStatus();
  return (
    <RequireOperator>
      {articles && !isFirstSyncPending ? (
        <ArticleEditor key={id} id={id} article={articles.find((each) => each.id === id)} />
      ) : (
        <MissingGuideScreen isRead={false} />
      )}
    </RequireOperator>
  );
}
