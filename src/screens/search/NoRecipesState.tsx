import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {DownloadProgress} from '../../components/DownloadProgress';
import {MessageState} from '../../components/MessageState';
import type {StackParams} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {downloadCatalog} from '../../redux/thunks/catalogThunks';

/** For a phone with neither the catalog nor an own recipe. */
export const NoRecipesState = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>();
  const {isRunning, progress, result} = useAppSelector((state) => state.catalogDownload);
  return (
    <MessageState
      icon="cloud-download-outline"
      title={t('search.noRecipes.title')}
      message={result?.status === 'failed' ? t(`download.failure.${result.reason}`) : t('search.noRecipes.message')}>
      {isRunning ? (
        <DownloadProgress progress={progress} />
      ) : (
        <Button
          icon="download"
          label={t('search.noRecipes.download')}
          onPress={() => void dispatch(downloadCatalog())}
        />
      )}
      <Button
        variant="text"
        label={t('welcome.openMyRecipes')}
        onPress={() => navigation.navigate('Tabs', {screen: 'MyRecipes'}, {pop: true})}
      />
    </MessageState>
  );
};
