import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import {ChipScroller} from '../../components/ChipScroller';
import {MOOD_TAGS, type MoodTag} from '../../domain/recipe/recipe';
import {findMoodTags} from '../../domain/search/findMoodTags';
import {toggleValue} from '../../domain/search/toggleValue';

interface Props {
  query: string;
  onQueryChange: (query: string) => void;
}

/** The query is the only state: a typed synonym checks its chip, and a tap rewrites the query as the checked labels. */
export const MoodTagChips = ({query, onQueryChange}: Props) => {
  const {t} = useTranslation();
  const selectedTags = findMoodTags(query);
  const getLabel = (tag: MoodTag) => t(`moodTag.${tag}`);
  return (
    <ChipScroller>
      {MOOD_TAGS.map((tag) => (
        <Chip
          key={tag}
          role="checkbox"
          label={getLabel(tag)}
          isSelected={selectedTags.includes(tag)}
          onPress={() => onQueryChange(toggleValue(selectedTags, tag).map(getLabel).join(', '))}
        />
      ))}
    </ChipScroller>
  );
};
