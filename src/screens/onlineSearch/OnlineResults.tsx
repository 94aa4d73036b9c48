import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {DraftCard} from '../../components/DraftCard';
import {IconDisc} from '../../components/IconDisc';
import {Sheet} from '../../components/Sheet';
import {formatAmount} from '../../domain/quantity/amount';
import type {RecipeDraft} from '../../domain/recipe/recipe';
import {getOriginCredit} from '../../domain/sharing/originCredit';
import {useLanguage} from '../../i18n/i18n';
import {spacing} from '../../styles/tokens';

const PreviewSection = ({title, lines}: {title: string; lines: string[]}) => (
  <View style={styles.section}>
    <AppText role="heading" variant="titleMedium" color="primary">
      {title}
    </AppText>
    {lines.map((line, index) => (
      <AppText key={index}>{line}</AppText>
    ))}
  </View>
);

const DraftPreview = ({draft}: {draft: RecipeDraft}) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const credit = getOriginCredit(draft.originUrl);
  return (
    <>
      <PreviewSection
        title={t('ingredients.title')}
        lines={draft.ingredients.map((ingredient) => `${formatAmount(ingredient, language)} ${ingredient.name}`.trim())}
      />
      <PreviewSection title={t('recipe.steps')} lines={draft.steps.map(({text}, index) => `${index + 1}. ${text}`)} />
      {credit && (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('credit.license', {...credit})}
        </AppText>
      )}
    </>
  );
};

interface Props {
  drafts: RecipeDraft[];
  onImport: (draft: RecipeDraft) => void;
}

/** A result opens in a sheet first, so that reading several leaves no drafts behind. */
export const OnlineResults = ({drafts, onImport}: Props) => {
  const {t} = useTranslation();
  const [preview, setPreview] = useState<{draft: RecipeDraft; isVisible: boolean} | null>(null);
  const closePreview = () => setPreview(preview && {...preview, isVisible: false});
  return (
    <>
      <FlatList
        data={drafts}
        renderItem={({item: draft}) => (
          <DraftCard
            name={draft.name}
            ingredientCount={draft.ingredients.length}
            stepCount={draft.steps.length}
            picture={<IconDisc icon="web" size={48} />}
            onPress={() => setPreview({draft, isVisible: true})}
          />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {preview && (
        <Sheet
          isVisible={preview.isVisible}
          onClose={closePreview}
          title={preview.draft.name}
          footer={
            <Button
              icon="download-outline"
              label={t('onlineSearch.import')}
              disabled={!preview.isVisible}
              onPress={() => {
                closePreview();
                onImport(preview.draft);
              }}
            />
          }>
          <DraftPreview draft={preview.draft} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  list: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  section: {gap: spacing.sm, marginBottom: spacing.lg},
});
