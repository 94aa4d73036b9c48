import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceSheet} from '../../components/MenuSheet';
import {SORT_ORDERS, type SortOrder} from '../../domain/search/search';
import {ToolbarButton} from './ToolbarButton';

interface Props {
  sortOrder: SortOrder;
  onSortOrderChange: (sortOrder: SortOrder) => void;
}

export const SortButton = ({sortOrder, onSortOrderChange}: Props) => {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t(`search.sort.order.${sortOrder}`);
  return (
    <>
      <ToolbarButton
        icon="sort"
        label={label}
        accessibilityLabel={t('search.sort.label', {sortOrder: label})}
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('search.sort.title')}
        choices={SORT_ORDERS.map((value) => ({value, label: t(`search.sort.order.${value}`)}))}
        selectedValue={sortOrder}
        onSelect={onSortOrderChange}
      />
    </>
  );
};
