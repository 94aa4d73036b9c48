import {Fragment} from 'react';
import {StyleSheet, Text} from 'react-native';
import {AppText} from '../../components/AppText';
import type {IngredientMention} from '../../domain/cooking/ingredientMentions';
import type {Settings} from '../../domain/settings/settings';
import {useSetting} from '../../redux/hooks/storeHooks';
import {useAppTheme} from '../../styles/theme';
import {fontFamilies} from '../../styles/typography';

const FONT_SIZES: Record<Settings['cookTextSize'], number> = {small: 22, medium: 26, large: 32};
const LINE_HEIGHT_RATIO = 1.4;
// The text is already large; at twice its size a long word would not fit on a line.
const MAX_FONT_SCALE = 1.4;

interface Props {
  text: string;
  mentions: IngredientMention[];
}

/** The step in large text with its ingredients highlighted. */
export const StepText = ({text, mentions}: Props) => {
  const {colors} = useAppTheme();
  const fontSize = FONT_SIZES[useSetting('cookTextSize')];
  return (
    <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} style={{fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO}}>
      {mentions.map(({startIndex, endIndex}, mentionIndex) => (
        <Fragment key={startIndex}>
          {text.slice(mentions[mentionIndex - 1]?.endIndex, startIndex)}
          <Text style={[styles.mention, {color: colors.primary}]}>{text.slice(startIndex, endIndex)}</Text>
        </Fragment>
      ))}
      {text.slice(mentions.at(-1)?.endIndex)}
    </AppText>
  );
};

const styles = StyleSheet.create({
  mention: {fontFamily: fontFamilies.semiBold},
});
