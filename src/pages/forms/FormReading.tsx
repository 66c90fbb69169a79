import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Screen, Stack, Text } from '../../components';
import type { FormText } from '../../documents/kinds/form';
import { useTranslation } from '../../hooks/useTranslation';
import type { SignatureInput } from '../../services/documents/documentTransaction';
import { SignatureModal } from '../signature/SignatureModal';

interface FormReadingProps {
  text: FormText;
  signerName: string;
  onSign(input: SignatureInput): Promise<void>;
  onBack(): void;
}

/** The form's whole wording, for the customer to read before signing. */
export function FormReading({ text, signerName, onSign, onBack }: FormReadingProps): ReactElement {
  const { t } = useTranslation(['forms', 'documents']);
  const [isSigning, setIsSigning] = useState(false);

  async function acceptSignature(input: SignatureInput): Promise<void> {
    await onSign(input);
    setIsSigning(false);
  }

  return (
    <Screen
      title={t('readingTitle')}
      onBack={onBack}
      footer={
        <Button
          label={t('documents:actions.sign')}
          icon={Edit2}
          onPress={() => setIsSigning(true)}
        />
      }
    >
      <Card>
        <Stack gap="lg">
          <Text role="heading" aria-level={2} variant="heading" color="heading">
            {text.title}
          </Text>
          {text.facts.map(([label, value]) => (
            <View key={label}>
              <Text variant="caption" color="secondaryText">
                {label}
              </Text>
              <Text>{value}</Text>
            </View>
          ))}
          {text.clauses.map((clause) => (
            <Stack key={clause.heading} gap="xs">
              <Text role="heading" aria-level={3} variant="bodyStrong">
                {clause.heading}
              </Text>
              <Text>{clause.text}</Text>
            </Stack>
          ))}
        </Stack>
      </Card>
      <SignatureModal
        visible={isSigning}
        subject={[text.title]}
        signerName={signerName}
        onAccept={acceptSignature}
        onClose={() => setIsSigning(false)}
      />
    </Screen>
  );
}
