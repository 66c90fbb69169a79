import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import {
  Banner,
  DraftForm,
  DraftNotice,
  EmptyState,
  FieldFrame,
  FlameIcon,
  FormDateField,
  FormSection,
  FormSwitchField,
  FormTextField,
  FullRow,
  pastDateSchema,
  pickSchema,
  Screen,
  SubmitButton,
  useFieldProps,
  useFormField,
  useToast,
} from '../../components';
import { listDecrees, loadDecreeProposal } from '../../database/queries/decrees';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { findCurrentDecree } from '../../domain/decrees/decreeHistory';
import type { DecreeRow } from '../../domain/decrees/decreeRow';
import { listFireplacesInScope } from '../../domain/decrees/proposeDecree';
import { findAddressee } from '../../domain/documents/addressee';
import { decree as decreeEntity } from '../../domain/entities/decree';
import { joinDetails } from '../../domain/text/joinDetails';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../i18n/i18n';
import { enterDecree, issueDecree } from '../../services/decrees/decrees';
import { writeDocuments } from '../../services/documents/documentTransaction';
import { issueDecreeFeeInvoice } from '../../services/fees/feeInvoices';
import type { Session } from '../../services/session/session';
import { PropertyFileGate } from '../property/PropertyFileGate';
import { MissingOwnerBanner } from '../statutoryChecks/MissingOwnerBanner';
import { DecreeRowsEditor } from './DecreeRowsEditor';

const schema = pickSchema(decreeEntity.fields, ['objectNo', 'heardName', 'reasons']).shape({
  issuedOn: pastDateSchema.required(),
  heardOn: pastDateSchema
    .nullable()
    .when('heardName', { is: Boolean, then: (date) => date.required() }),
  isFeeBilled: yup.boolean().defined(),
  // The row's sheet has checked each of them.
  decreeRows: yup
    .mixed<DecreeRow[]>()
    .defined()
    .test(
      'hasRows',
      () => i18n.t('decrees:rows.required'),
      (rows) => rows.length > 0,
    ),
});

export function DecreeEditorScreen(): ReactElement {
  const { propertyId } = useRouteParams<'DecreeEditor'>();
  return (
    <PropertyFileGate propertyId={propertyId} isReadOnly>
      {(file) => <DecreeEditor file={file} />}
    </PropertyFileGate>
  );
}

function DecreeEditor({ file }: { file: PropertyFile }): ReactElement {
  const { t } = useTranslation(['decrees', 'common']);
  const navigation = useNavigation();
  const { showToast } = useToast();
  const today = useToday();
  const { propertyId, unitId = null, origin, sourceId } = useRouteParams<'DecreeEditor'>();
  const proposal = useLocalQuery(loadDecreeProposal, propertyId, unitId, today);
  const decrees = useLocalQuery(listDecrees, propertyId);
  if (!proposal || !decrees) return <Screen title={t('title')} isLoading />;

  const currentDecree = findCurrentDecree(decrees, unitId);
  const isEntered = origin === 'entered';
  const issueTitle = t(currentDecree ? 'editor.amendTitle' : 'editor.issueTitle');
  const flat = file.units.find(({ id }) => id === unitId);
  const header = {
    title: isEntered ? t('editor.enterTitle') : issueTitle,
    subtitle: joinDetails([formatStreetLine(file.property), flat?.label]),
  };
  if (listFireplacesInScope(file, unitId, today).length === 0) {
    return (
      <Screen {...header}>
        <EmptyState
          icon={FlameIcon}
          title={t('editor.noFireplace')}
          message={t('editor.noFireplaceMessage')}
        />
      </Screen>
    );
  }

  /** Returns the id of the letter, which an entered decree lacks. */
  async function saveDecree(
    { issuedOn, isFeeBilled, ...values }: yup.InferType<typeof schema>,
    session: Session,
  ): Promise<string | null> {
    const draft = { ...values, propertyId, unitId };
    if (origin === 'entered') {
      await enterDecree(session, draft, issuedOn);
      return null;
    }
    const defaultOrigin = currentDecree ? 'amendment' : 'register';
    const occasion = { origin: origin ?? defaultOrigin, sourceId } as const;
    return writeDocuments(session, async (transaction) => {
      const { decree, letter } = await issueDecree(transaction, draft, occasion);
      if (isFeeBilled && !sourceId) await issueDecreeFeeInvoice(transaction, decree);
      return letter.id;
    });
  }

  function leaveEditor(letterId: string | null): void {
    showToast(t(letterId ? 'editor.issued' : 'common:saved'));
    // A survey's screen sends the letter together with its other documents.
    if (!letterId || sourceId) return navigation.goBack();
    const letter = { entity: 'document', recordId: letterId };
    navigation.dispatch(StackActions.replace('DocumentViewer', letter));
  }

  const lacksOwner = !isEntered && !findAddressee('owner', file, unitId);
  const { objectNo, heardName, heardOn, reasons, decreeRows } = proposal;
  return (
    <DraftForm
      draftKey={`decree:${unitId ?? propertyId}:${isEntered ? 'entered' : 'issued'}`}
      schema={schema}
      baseValues={{
        objectNo,
        heardName,
        heardOn,
        reasons,
        isFeeBilled: false,
        issuedOn: isEntered ? '' : today,
        decreeRows: isEntered
          ? decreeRows.map((row) => ({ ...row, catchUpPeriod: null }))
          : decreeRows,
      }}
      onSave={(values, _changes, session) => saveDecree(values, session)}
      onSaved={leaveEditor}
    >
      <Screen
        {...header}
        footer={
          <SubmitButton
            label={t(isEntered ? 'common:save' : 'editor.issue')}
            isDisabled={lacksOwner}
          />
        }
      >
        <DraftNotice />
        {lacksOwner && <MissingOwnerBanner file={file} />}
        <DecreeFields file={file} unitId={unitId} issuedOn={isEntered ? undefined : today} />
        {origin === undefined && (
          <FormSection hint={t('editor.feeHint')}>
            <FormSwitchField name="isFeeBilled" label={t('editor.billFee')} />
          </FormSection>
        )}
      </Screen>
    </DraftForm>
  );
}

interface DecreeFieldsProps {
  file: PropertyFile;
  unitId: string | null;
  /** Undefined for a decree that was issued earlier. */
  issuedOn: string | undefined;
}

function DecreeFields({ file, unitId, issuedOn }: DecreeFieldsProps): ReactElement {
  const { t } = useTranslation('decrees');
  const getProps = useFieldProps('decree');
  const { value: rows, onChange, ...rowsFrame } = useFormField<DecreeRow[]>('decreeRows');
  const isEntered = issuedOn === undefined;
  return (
    <>
      {isEntered && <Banner message={t('editor.enterHint')} />}
      <FieldFrame {...rowsFrame}>
        <DecreeRowsEditor
          file={file}
          unitId={unitId}
          issuedOn={issuedOn}
          rows={rows}
          onChange={onChange}
        />
      </FieldFrame>
      <FormSection title={t('editor.details')}>
        {isEntered && <FormDateField {...getProps('issuedOn')} />}
        <FormTextField {...getProps('objectNo')} kind="code" />
      </FormSection>
      {!isEntered && (
        <FormSection title={t('editor.hearing')} hint={t('editor.hearingHint')}>
          <FormTextField {...getProps('heardName')} kind="name" />
          <FormDateField {...getProps('heardOn')} isClearable />
          <FullRow>
            <FormTextField {...getProps('reasons')} isMultiline />
          </FullRow>
        </FormSection>
      )}
    </>
  );
}
