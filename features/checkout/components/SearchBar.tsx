import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ScanBuffer } from '@/features/scanning/services/ScanBuffer';
import { IconAction } from '@/shared/components/IconAction';
import { SearchField } from '@/shared/components/SearchField';
import { layout } from '@/shared/theme/layout';

interface SearchBarProps {
  query: string;
  onChangeQuery: (query: string) => void;
  /** Returns whether it handled the text, which is then cleared. */
  onSubmit: (text: string) => boolean;
  onToggleCamera: () => void;
}

/** While it has the focus, the field also receives what a keyboard-type scanner sends. */
export function SearchBar({ query, onChangeQuery, onSubmit, onToggleCamera }: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const [buffer] = useState(() => new ScanBuffer());

  function handleChange(text: string): void {
    buffer.recordChange(text);
    onChangeQuery(text);
  }

  function submitText(text: string): void {
    const pendingText = buffer.getPendingText(text);
    if (pendingText === '') return;
    if (!onSubmit(pendingText)) return Keyboard.dismiss();
    buffer.consumeText(text);
    onChangeQuery('');
  }

  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <SearchField
          placeholder={t('checkout.search.placeholder')}
          value={query}
          blurOnSubmit={false}
          onChangeText={handleChange}
          onSubmitEditing={event => submitText(event.nativeEvent.text)}
        />
      </View>
      <IconAction isTonal icon="barcode-scan" label={t('scanning.camera.open')} onPress={onToggleCamera} />
    </View>
  );
}
