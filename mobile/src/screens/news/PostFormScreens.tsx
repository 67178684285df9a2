import type { Post } from '@parvis/core/api/news';
import { postLimits, type PostType, postTypes } from '@parvis/core/rules/news';
import { validateRequiredText } from '@parvis/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { ImageField, type ImageValue, resolveImageId } from '../../components/fields/ImageField';
import { TextField } from '../../components/fields/TextField';
import { QueryState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { displayByPostType } from '../../config/news';
import { useToast } from '../../context/ToastContext';
import { submitForm, useField } from '../../lib/forms';
import { createId } from '../../lib/ids';
import { useSession } from '../../lib/session';
import { usePost, usePostCommands } from '../../services/news';
import { FormPage } from '../../templates/FormPage';

type PostValues = { type: PostType; title: string; body: string; image: ImageValue };

function PostForm({ post }: { post?: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const showToast = useToast();
  const { uploadFile } = useSession();
  const { createPost, updatePost, publishPost } = usePostCommands();
  const [id] = useState(() => post?.id ?? createId());
  const isDraft = !post || post.status === 'draft';

  const form = useForm<PostValues>({
    defaultValues: {
      type: post?.type ?? 'news',
      title: post?.title ?? '',
      body: post?.body ?? '',
      image: post?.imageUrl ?? null,
    },
  });
  const typeField = useField(form, 'type');
  const titleField = useField(form, 'title', (text) => validateRequiredText(text, postLimits.titleLength));
  const bodyField = useField(form, 'body', (text) => validateRequiredText(text, postLimits.bodyLength));
  const imageField = useField(form, 'image');

  async function savePost(
    { image, ...values }: PostValues,
    initialStatus: 'draft' | 'published',
  ): Promise<Post> {
    const fields = { ...values, imageId: await resolveImageId(image, uploadFile) };
    return post ? updatePost(id, fields) : createPost({ ...fields, id, status: initialStatus });
  }

  function closeForm(toastMessage: string): void {
    showToast(toastMessage);
    if (post) navigation.goBack();
    else navigation.replace('Post', { id });
  }

  async function handleSave(values: PostValues): Promise<void> {
    await savePost(values, 'draft');
    closeForm(t('Post saved'));
  }

  async function handlePublish(values: PostValues): Promise<void> {
    const { status } = await savePost(values, 'published');
    if (status === 'draft') await publishPost(id);
    closeForm(t('Post published'));
  }

  return (
    <FormPage
      isDirty={form.formState.isDirty}
      actions={[
        isDraft && {
          label: t('Save as draft'),
          variant: 'secondary',
          run: () => submitForm(form, handleSave),
        },
        isDraft && { label: t('Publish'), run: () => submitForm(form, handlePublish) },
        !isDraft && { label: t('Save'), run: () => submitForm(form, handleSave) },
      ]}
    >
      <SectionCard>
        <ChoiceField
          {...typeField}
          label={t('Type')}
          hint={t('Employees can rate products and publications.')}
          options={postTypes.map((type) => ({ value: type, label: t(displayByPostType[type].label) }))}
        />
        <TextField
          {...titleField}
          label={t('Title')}
          hint={isDraft ? t('Everyone is notified of it when you publish.') : undefined}
        />
        <TextField {...bodyField} label={t('Text')} lineCount={9} />
        <ImageField {...imageField} label={t('Image (optional)')} />
      </SectionCard>
    </FormPage>
  );
}

export function NewPostScreen(): ReactNode {
  return <PostForm />;
}

export function EditPostScreen({ id }: { id: string }): ReactNode {
  return <QueryState query={usePost(id)}>{(post) => <PostForm post={post} />}</QueryState>;
}
