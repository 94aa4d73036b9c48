import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {useIsPastDoubleTap} from '../../components/useIsPastDoubleTap';

/** It takes the place of Next, and a double tap on that one must not skip the Done page. */
const FinishButton = ({onPress}: {onPress: () => void}) => {
  const {t} = useTranslation();
  const isPastDoubleTap = useIsPastDoubleTap();
  return (
    <Button
      trailingIcon="check"
      label={t('cook.finish')}
      onPress={() => isPastDoubleTap && onPress()}
      style={styles.button}
    />
  );
};

interface Props {
  pageIndex: number;
  isDone: boolean;
  onPageChange: (pageIndex: number) => void;
  onFinish: () => void;
}

export const CookFooter = ({pageIndex, isDone, onPageChange, onFinish}: Props) => {
  const {t} = useTranslation();
  return (
    <>
      <Button
        variant="outlined"
        icon="chevron-left"
        label={t('cook.previous')}
        disabled={pageIndex === 0}
        onPress={() => onPageChange(pageIndex - 1)}
        style={styles.button}
      />
      {isDone ? (
        <FinishButton onPress={onFinish} />
      ) : (
        <Button
          trailingIcon="chevron-right"
          label={t('cook.next')}
          onPress={() => onPageChange(pageIndex + 1)}
          style={styles.button}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {flexGrow: 1, minWidth: '45%', minHeight: 56},
});
