import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import Camera from 'iconsax-react-nativejs/dist/cjs/Camera';
import { useEffect, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Button, ButtonRow, Section, useAction } from '../../components';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { renderProofPhoto } from '../../services/decrees/outsideProofs';

export function ProofPhotoField(): ReactElement {
  const { t } = useTranslation(['decrees', 'common']);
  const navigation = useNavigation();
  const session = useSession();
  const { propertyId, takenPhotoUri } = useRouteParams<'OutsideProofEditor'>();
  const { values, setFieldValue } = useFormikContext<{ cachedPhotoUri: string | null }>();
  const uri = values.cachedPhotoUri;

  useEffect(() => {
    if (takenPhotoUri) void setFieldValue('cachedPhotoUri', takenPhotoUri);
  }, [takenPhotoUri, setFieldValue]);

  const pickPhoto = useAction(async () => {
    const [source] = await session.platform.photoLibrary.pickPhotos();
    if (source) await setFieldValue('cachedPhotoUri', await renderProofPhoto(session, source.uri));
  });
  const removePhoto = (): unknown => setFieldValue('cachedPhotoUri', null);

  return (
    <Section
      title={t('proof.photo')}
      action={uri ? { label: t('common:remove'), onPress: removePhoto } : undefined}
    >
      {uri !== null && (
        <Image source={{ uri }} alt={t('proof.photo')} resizeMode="contain" style={styles.photo} />
      )}
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon={Camera}
          label={t(uri ? 'proof.retakePhoto' : 'proof.takePhoto')}
          onPress={() => navigation.navigate('ProofCamera', { propertyId })}
        />
        <Button isCompact variant="secondary" label={t('proof.choosePhoto')} onPress={pickPhoto} />
      </ButtonRow>
    </Section>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', height: 160 } });
