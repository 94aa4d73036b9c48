import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {getOriginCredit} from '../../domain/sharing/originCredit';
import {useAppDispatch} from '../../redux/hooks/storeHooks';
import {openWebPage} from '../../redux/thunks/deviceThunks';
import {spacing} from '../../styles/tokens';

/** The link to an imported recipe's original, with the credit that its license requires. */
export const RecipeCredit = ({originUrl}: {originUrl: string}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const credit = getOriginCredit(originUrl);
  const renderLink = (label: string, url: string) => (
    <Button variant="text" trailingIcon="open-in-new" label={label} onPress={() => void dispatch(openWebPage(url))} />
  );
  return (
    <View>
      {credit && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('credit.license', {...credit})}
        </AppText>
      )}
      <View style={styles.links}>
        {renderLink(t('credit.openOriginal'), originUrl)}
        {credit && renderLink(t('credit.openLicense'), credit.licenseUrl)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md},
});
