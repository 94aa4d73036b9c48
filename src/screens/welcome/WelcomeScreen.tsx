import {Image} from 'expo-image';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import welcomeMosaic from '../../../assets/images/welcome-mosaic.webp';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {DownloadFailure} from '../../components/DownloadFailure';
import {DownloadProgress} from '../../components/DownloadProgress';
import type {StackParams, StackScreenProps} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {settingsChanged} from '../../redux/slices/settingsSlice';
import {downloadCatalog} from '../../redux/thunks/catalogThunks';
import {useAppTheme} from '../../styles/theme';
import {spacing} from '../../styles/tokens';

export const WelcomeScreen = ({navigation}: StackScreenProps<'Welcome'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const {progress, result} = useAppSelector((state) => state.catalogDownload);
  const areRecipesReady = progress?.phase === 'images';
  const failureReason = result?.status === 'failed' && !areRecipesReady ? result.reason : null;
  // Pictures that failed do not keep the user here: Home offers to fetch them again.
  const isFinished = result !== null && failureReason === null;

  useEffect(() => {
    if (isFinished) {
      navigation.replace('Tabs');
    }
  }, [isFinished, navigation]);

  const enterWithoutCatalog = (tabParams?: StackParams['Tabs']) => {
    dispatch(settingsChanged({hasSkippedDownload: true}));
    navigation.replace('Tabs', tabParams);
  };

  return (
    <ScrollView
      style={{backgroundColor: colors.background}}
      contentContainerStyle={[styles.page, {paddingBottom: insets.bottom + spacing.lg}]}>
      <View style={styles.mosaic}>
        <Image source={welcomeMosaic} contentPosition="bottom" aria-hidden style={StyleSheet.absoluteFill} />
        <View style={{height: insets.top, backgroundColor: colors.backdrop}} />
      </View>
      <View style={styles.content}>
        <AppText role="heading" variant="displayLarge" color="primary" style={styles.centered}>
          {t('app.name')}
        </AppText>
        <AppText variant="bodyLarge" style={styles.centered}>
          {t('welcome.tagline')}
        </AppText>
        <View style={styles.status}>
          {failureReason ? (
            <DownloadFailure reason={failureReason} onRetry={() => void dispatch(downloadCatalog())} />
          ) : (
            <DownloadProgress progress={progress} />
          )}
          {areRecipesReady ? (
            <Button
              variant="tonal"
              label={t('welcome.startWithoutImages')}
              onPress={() => navigation.replace('Tabs')}
            />
          ) : (
            <View style={styles.skipActions}>
              {failureReason && (
                <Button
                  variant="outlined"
                  icon="notebook-outline"
                  label={t('welcome.openMyRecipes')}
                  onPress={() => enterWithoutCatalog({screen: 'MyRecipes'})}
                />
              )}
              <Button
                variant="text"
                label={t('welcome.continueWithoutCatalog')}
                onPress={() => enterWithoutCatalog()}
              />
            </View>
          )}
        </View>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: {flexGrow: 1},
  mosaic: {flexGrow: 1, minHeight: 120},
  content: {gap: spacing.xs, paddingHorizontal: spacing.xl, paddingTop: spacing.lg},
  skipActions: {gap: spacing.xs},
  centered: {textAlign: 'center'},
  status: {minHeight: 148, gap: spacing.md, marginTop: spacing.xl},
});
