import GalleryAdd from 'iconsax-react-nativejs/dist/cjs/GalleryAdd';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  Section,
  Stack,
  useAction,
  useBusyAction,
  useConfirm,
  useToast,
} from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { loadLetterhead } from '../../services/documents/letterhead';
import { pickLogo } from '../../services/documents/pickedFiles';
import { updateFirm } from '../../services/firm/firmSettings';
import { radii } from '../../theme';

export function LogoSection({
  district: { logoUri },
}: {
  district: EntityRecord<'district'>;
}): ReactElement {
  const { t } = useTranslation(['firm', 'common', 'documents']);
  const label = useRecordLabels().getFieldLabel('district', 'logoUri');
  const session = useSession();
  const confirm = useConfirm();
  const { showError } = useToast();
  const [dataUri, setDataUri] = useState<string | null>(null);
  const [damagedDataUri, setDamagedDataUri] = useState<string>();
  const [chooseLogo, isChoosing] = useBusyAction(() => pickLogo(session));
  const removeLogo = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('removeLogoTitle'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) await updateFirm(session, { logoUri: null });
  });

  useEffect(() => {
    loadLetterhead(session).then(({ logoDataUri }) => setDataUri(logoDataUri), showError);
  }, [session, logoUri, showError]);

  return (
    <Section title={label} hint={t('logoHint')}>
      <Card>
        <Stack>
          {dataUri === damagedDataUri && (
            <Banner tone="warning" message={t('documents:errors.logoUnreadable')} />
          )}
          {dataUri && dataUri !== damagedDataUri && (
            <Image
              accessibilityLabel={label}
              source={{ uri: dataUri }}
              resizeMode="contain"
              style={styles.logo}
              onError={() => setDamagedDataUri(dataUri)}
            />
          )}
          <ButtonRow>
            <Button
              isCompact
              variant="secondary"
              icon={GalleryAdd}
              label={t('chooseLogo')}
              isBusy={isChoosing}
              onPress={chooseLogo}
            />
            {logoUri && (
              <Button
                isCompact
                variant="danger"
                icon={Trash}
                label={t('removeLogo')}
                onPress={removeLogo}
              />
            )}
          </ButtonRow>
        </Stack>
      </Card>
    </Section>
  );
}

// White in both themes, like the paper that the logo is printed on.
const styles = StyleSheet.create({
  logo: { height: 96, borderRadius: radii.well, backgroundColor: 'white' },
});
