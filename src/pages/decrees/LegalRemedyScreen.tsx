import type { ReactElement } from 'react';
import * as yup from 'yup';
import {
  Button,
  ButtonRow,
  Card,
  EditorScreen,
  FormTextField,
  Screen,
  Section,
  useFormField,
} from '../../components';
import { getLegalRemedyText } from '../../domain/decrees/decreeText';
import type { DocumentLanguage } from '../../domain/entities/district';
import { requiredTextSchema } from '../../domain/entities/schemas';
import { LIMITS } from '../../domain/limits';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../i18n/i18n';
import { updateFirm } from '../../services/firm/firmSettings';

const REMEDY_KINDS = ['objection', 'lawsuit'] as const;
const PLACEHOLDER_PATTERN = /\[.+\]/;

const schema = yup.object({
  legalRemedyText: requiredTextSchema.max(LIMITS.longTextLength).test(
    'noPlaceholder',
    () => i18n.t('decrees:remedy.incomplete'),
    (text) => !PLACEHOLDER_PATTERN.test(text),
  ),
});

export function LegalRemedyScreen(): ReactElement {
  const { t } = useTranslation('decrees');
  const district = useRecord('district', useSession().user.districtId);
  if (!district) return <Screen title={t('remedy.title')} isLoading />;
  return (
    <EditorScreen
      title={t('remedy.title')}
      draftKey="legalRemedy"
      schema={schema}
      baseValues={{ legalRemedyText: getLegalRemedyText(district) }}
      record={district}
      onSave={(_values, changes, session) => updateFirm(session, changes)}
    >
      <Section hint={t('remedy.hint')}>
        <Card>
          <FormTextField name="legalRemedyText" label={t('remedy.menuDetail')} isMultiline />
        </Card>
      </Section>
      <TemplateButtons language={district.documentLanguage} />
    </EditorScreen>
  );
}

function TemplateButtons({ language }: { language: DocumentLanguage }): ReactElement {
  const { t } = useTranslation('decrees');
  const { onChange } = useFormField<string>('legalRemedyText');
  return (
    <Section title={t('remedy.templates')}>
      <ButtonRow>
        {REMEDY_KINDS.map((kind) => (
          <Button
            key={kind}
            isCompact
            variant="secondary"
            label={t(`remedy.kinds.${kind}`)}
            onPress={() => onChange(t(`remedy.texts.${kind}`, { lng: language }))}
          />
        ))}
      </ButtonRow>
    </Section>
  );
}
