import SearchNormal1 from 'iconsax-react-nativejs/dist/cjs/SearchNormal1';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../controls/IconButton';
import { CloseIcon } from '../icons/customIcons';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(text: string): void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  placeholder = label,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      icon={SearchNormal1}
      value={value}
      onChangeText={onChange}
      placeholder={placeholder}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={CloseIcon}
            variant="plain"
            label={t('clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
