import type { CompanyPage } from '@parvis/core/api/company';
import { maxPageBodyLength, pageKinds } from '@parvis/core/rules/company';
import { limits } from '@parvis/core/rules/limits';
import { validateRequiredText } from '@parvis/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PageBody } from '../../components/company/PageBody';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { TextField } from '../../components/fields/TextField';
import { Column, Row } from '../../components/Flex';
import { QueryState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { displayByPageKind } from '../../config/company';
import { submitForm, useField } from '../../lib/forms';
import { createId } from '../../lib/ids';
import { useIsWide } from '../../lib/layout';
import { useCompanyCommands, useCompanyPage } from '../../services/company';
import { FormPage } from '../../templates/FormPage';

type PageValues = Pick<CompanyPage, 'kind' | 'title' | 'body'>;
type Pane = 'editor' | 'preview';

function PagePreview({ title, body }: Omit<PageValues, 'kind'>): ReactNode {
  const { t } = useTranslation();
  // Typing stays responsive while a long page is parsed.
  const deferredBody = useDeferredValue(body);
  return (
    <SectionCard>
      {title !== '' && (
        <Text role="heading" aria-level={2} variant="greeting">
          {title}
        </Text>
      )}
      {body.trim() === '' ? (
        <Text color="mutedText">{t('The preview appears here once you write some text.')}</Text>
      ) : (
        <PageBody source={deferredBody} />
      )}
    </SectionCard>
  );
}

function PageForm({ page }: { page?: CompanyPage }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const isWide = useIsWide();
  const { createPage, updatePage } = useCompanyCommands();
  const [id] = useState(() => page?.id ?? createId());
  const [pane, setPane] = useState<Pane>('editor');

  const form = useForm<PageValues>({
    defaultValues: { kind: page?.kind ?? 'strategy', title: page?.title ?? '', body: page?.body ?? '' },
  });
  const kindField = useField(form, 'kind');
  const titleField = useField(form, 'title', (text) => validateRequiredText(text, limits.nameLength));
  const bodyField = useField(form, 'body', (text) => validateRequiredText(text, maxPageBodyLength));

  async function savePage(values: PageValues): Promise<void> {
    if (page) {
      await updatePage(id, values);
      navigation.goBack();
    } else {
      await createPage({ ...values, id });
      navigation.replace('CompanyPage', { id });
    }
  }

  function handleSave(): Promise<void> {
    // A field's error is shown in the editor.
    setPane('editor');
    return submitForm(form, savePage);
  }

  return (
    <FormPage wide isDirty={form.formState.isDirty} actions={[{ label: t('Save'), run: handleSave }]}>
      {!isWide && (
        <SegmentedControl<Pane>
          value={pane}
          options={[
            { value: 'editor', label: t('Edit') },
            { value: 'preview', label: t('Preview') },
          ]}
          onChange={setPane}
        />
      )}
      <Row gap="md" align="flex-start">
        {(isWide || pane === 'editor') && (
          <Column grow>
            <SectionCard>
              <ChoiceField
                {...kindField}
                label={t('Type')}
                options={pageKinds.map((kind) => ({
                  value: kind,
                  label: t(displayByPageKind[kind].label),
                  icon: displayByPageKind[kind].icon,
                }))}
              />
              <TextField {...titleField} label={t('Title')} />
              <TextField
                {...bodyField}
                label={t('Text')}
                lineCount={isWide ? 14 : 10}
                hint={t(
                  'Use Markdown: ## Heading, **bold**, - list, [link](https://…). Images are not shown.',
                )}
              />
            </SectionCard>
          </Column>
        )}
        {(isWide || pane === 'preview') && (
          <Column grow>
            <PagePreview title={titleField.value} body={bodyField.value} />
          </Column>
        )}
      </Row>
    </FormPage>
  );
}

export function NewPageScreen(): ReactNode {
  return <PageForm />;
}

export function EditPageScreen({ id }: { id: string }): ReactNode {
  return <QueryState query={useCompanyPage(id)}>{(page) => <PageForm page={page} />}</QueryState>;
}
