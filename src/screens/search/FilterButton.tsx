import {useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {FilterForm} from './FilterForm';
import {ToolbarButton} from './ToolbarButton';

interface Props extends ComponentProps<typeof FilterForm> {
  selectedCount: number;
  totalCount: number;
}

/** Opens the filter sheet. Its options apply at once, so the footer button only closes it. */
export const FilterButton = ({selectedCount, totalCount, ...formProps}: Props) => {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const title = t('search.filters.title');
  return (
    <>
      <ToolbarButton
        icon="tune-variant"
        label={title}
        accessibilityLabel={selectedCount > 0 ? t('search.filters.activeLabel', {count: selectedCount}) : title}
        badgeCount={selectedCount}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title={title}
        headerAction={
          selectedCount > 0 && (
            <Button
              variant="text"
              label={t('search.filters.clear')}
              onPress={() => formProps.onFiltersChange({})}
              style={styles.clearButton}
            />
          )
        }
        footer={<Button label={t('search.filters.showResults', {count: totalCount})} onPress={closeSheet} />}>
        <FilterForm {...formProps} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  // Leaves room for the title at large text sizes.
  clearButton: {flexShrink: 1, maxWidth: '50%'},
});
