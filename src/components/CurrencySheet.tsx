import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { CURRENCY_NAMES } from '@/constants/currencies';
import { strings } from '@/constants/translations/en';
import { useSettings } from '@/context/preferences';
import { createSearchKey, filterBySearch } from '@/utils/text';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { OptionRow } from './OptionRow';
import { SearchInput } from './SearchInput';

interface CurrencySheetProps {
  isVisible: boolean;
  selectedCurrency: string;
  onSelect(currency: string): void;
  onClose(): void;
}

const COMMON_CURRENCIES = ['EUR', 'GBP', 'USD'];

export function CurrencySheet({
  isVisible,
  selectedCurrency,
  onSelect,
  onClose,
}: CurrencySheetProps): ReactElement {
  const { defaultCurrency } = useSettings();
  const [searchText, setSearchText] = useState('');
  const text = strings.common.currency;
  const allCurrencies = new Set([
    selectedCurrency,
    defaultCurrency,
    ...COMMON_CURRENCIES,
    ...Object.keys(CURRENCY_NAMES),
  ]);
  const currencies = filterBySearch([...allCurrencies], searchText, (code) =>
    createSearchKey(`${code} ${CURRENCY_NAMES[code]}`),
  );

  function closeSheet(): void {
    setSearchText('');
    onClose();
  }

  return (
    <BottomSheet isFullHeight title={text.title} isVisible={isVisible} onClose={closeSheet}>
      <SearchInput label={text.search} value={searchText} onChangeText={setSearchText} />
      <FlatList
        data={currencies}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        ListEmptyComponent={<AppText color="mutedText">{text.noMatch}</AppText>}
        renderItem={({ item: code }) => (
          <OptionRow
            label={CURRENCY_NAMES[code] ?? code}
            detail={code}
            isSelected={code === selectedCurrency}
            onPress={() => {
              onSelect(code);
              closeSheet();
            }}
          />
        )}
      />
    </BottomSheet>
  );
}
