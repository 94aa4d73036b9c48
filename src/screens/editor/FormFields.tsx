import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip, ChipGroup} from '../../components/Chip';
import {SectionHeader} from '../../components/SectionHeader';
import {CATEGORIES, DIFFICULTIES, MOOD_TAGS} from '../../domain/recipe/recipe';
import {toggleValue} from '../../domain/search/toggleValue';
import {spacing} from '../../styles/tokens';
import {useEditorSelector, useEditorStore} from './editorContext';
import {EditorError} from './EditorError';
import {FormInput} from './EditorInput';

const NUMBER_FIELD_FLEX = {basis: 112, grow: 1};

const ChipField = ({label, children}: {label: string; children: ReactNode}) => (
  <View>
    <AppText variant="bodySmall" color="onSurfaceVariant">
      {label}
    </AppText>
    <ChipGroup>{children}</ChipGroup>
  </View>
);

const CategoryField = () => {
  const {t} = useTranslation();
  const {actions} = useEditorStore();
  const selectedCategory = useEditorSelector(({content}) => content.form.category);
  return (
    <View>
      <ChipField label={t('editor.categoryTitle')}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={t(`editor.category.${category}`)}
            isSelected={category === selectedCategory}
            onPress={() => actions.choicesChanged({category})}
          />
        ))}
      </ChipField>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('editor.otherCategoryHint')}
      </AppText>
    </View>
  );
};

const DifficultyField = () => {
  const {t} = useTranslation();
  const {actions} = useEditorStore();
  const selectedDifficulty = useEditorSelector(({content}) => content.form.difficulty);
  return (
    <ChipField label={t('editor.difficulty')}>
      {DIFFICULTIES.map((difficulty) => (
        <Chip
          key={difficulty}
          role="radio"
          label={t(`difficulty.${difficulty}`)}
          isSelected={difficulty === selectedDifficulty}
          onPress={() => actions.choicesChanged({difficulty})}
        />
      ))}
    </ChipField>
  );
};

const MoodTagField = () => {
  const {t} = useTranslation();
  const {actions} = useEditorStore();
  const moodTags = useEditorSelector(({content}) => content.form.moodTags);
  return (
    <ChipField label={t('editor.moodTags')}>
      {MOOD_TAGS.map((tag) => (
        <Chip
          key={tag}
          role="checkbox"
          label={t(`moodTag.${tag}`)}
          isSelected={moodTags.includes(tag)}
          onPress={() => actions.choicesChanged({moodTags: toggleValue(moodTags, tag)})}
        />
      ))}
    </ChipField>
  );
};

export const MainFields = () => (
  <View style={styles.fields}>
    <View>
      <FormInput fieldName="name" isWrapping autoCorrect={false} />
      <EditorError fieldKey="name" />
    </View>
    <CategoryField />
    <DifficultyField />
    <View>
      <View style={styles.numberFields}>
        <FormInput fieldName="prepMin" isMinutes flex={NUMBER_FIELD_FLEX} />
        <FormInput fieldName="cookMin" isMinutes flex={NUMBER_FIELD_FLEX} />
        <FormInput fieldName="servings" inputMode="numeric" flex={NUMBER_FIELD_FLEX} />
      </View>
      <EditorError fieldKey="prepMin" />
      <EditorError fieldKey="cookMin" />
      <EditorError fieldKey="servings" />
    </View>
  </View>
);

export const OptionalFields = () => {
  const {t} = useTranslation();
  return (
    <View style={styles.fields}>
      <SectionHeader title={t('editor.optionalDetails')} />
      <FormInput fieldName="region" autoCapitalize="words" autoCorrect={false} />
      <FormInput fieldName="description" multiline />
      <MoodTagField />
    </View>
  );
};

const styles = StyleSheet.create({
  fields: {gap: spacing.sm},
  numberFields: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
