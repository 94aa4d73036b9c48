import Slider from '@react-native-community/slider';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {formatQuantity, roundQuantity} from '../../domain/quantity/formatQuantity';
import {VOICE_RATE_RANGE} from '../../domain/settings/settings';
import {useLanguage} from '../../i18n/i18n';
import {useAppDispatch, useSetting} from '../../redux/hooks/storeHooks';
import {settingsChanged} from '../../redux/slices/settingsSlice';
import {speakText, stopSpeech} from '../../redux/thunks/speechThunks';
import {useAppTheme} from '../../styles/theme';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/tokens';

const RATE_STEP = 0.1;

export const VoiceRateRow = () => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const voiceRate = useSetting('voiceRate');
  const voiceLang = useSetting('voiceLang');
  useFocusEffect(useCallback(() => () => void dispatch(stopSpeech()), [dispatch]));

  const speakSample = () => void dispatch(speakText(t('settings.voiceSample', {lng: voiceLang})));

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Icon name="speedometer" color="onSurface" />
        <AppText variant="bodyLarge" style={styles.label}>
          {t('settings.voiceRate')}
        </AppText>
        <AppText color="onSurfaceVariant">{formatQuantity(voiceRate, language)} ×</AppText>
      </View>
      <View style={styles.controls}>
        <Slider
          accessibilityLabel={t('settings.voiceRate')}
          minimumValue={VOICE_RATE_RANGE.min}
          maximumValue={VOICE_RATE_RANGE.max}
          step={RATE_STEP}
          value={voiceRate}
          // The native slider reports single-precision floats, such as 1.100000023.
          onValueChange={(rate) => dispatch(settingsChanged({voiceRate: roundQuantity(rate)}))}
          onSlidingComplete={speakSample}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton icon="play-circle-outline" color="primary" label={t('settings.playSample')} onPress={speakSample} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {paddingTop: spacing.lg, paddingLeft: spacing.lg, paddingBottom: spacing.xs},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingRight: spacing.lg},
  label: {flex: 1},
  controls: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 40, marginRight: spacing.xs},
  slider: {flex: 1, height: MIN_TOUCH_SIZE},
});
