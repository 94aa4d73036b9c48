import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {MessageState} from './MessageState';

export const MissingRecipeState = ({onBack}: {onBack: () => void}) => {
  const {t} = useTranslation();
  return (
    <MessageState icon="book-remove-outline" title={t('recipe.missingTitle')} message={t('recipe.missingMessage')}>
      <Button label={t('recipe.missingAction')} onPress={onBack} />
    </MessageState>
  );
};
