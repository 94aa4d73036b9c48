import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Icon, type IconName} from '../components/Icon';
import {TimerStrip} from '../components/TimerStrip';
import {Touchable} from '../components/Touchable';
import {useTimers} from '../redux/endpoints/timerEndpoints';
import {useAppTheme} from '../styles/theme';
import {MAX_BAR_FONT_SCALE, radii, spacing} from '../styles/tokens';
import {createTimerStepAction, type TabParams} from './routes';

const TAB_ICONS: Record<keyof TabParams, {selected: IconName; unselected: IconName}> = {
  Home: {selected: 'home-variant', unselected: 'home-variant-outline'},
  Search: {selected: 'magnify', unselected: 'magnify'},
  Favorites: {selected: 'heart', unselected: 'heart-outline'},
  Planner: {selected: 'calendar-text', unselected: 'calendar-text-outline'},
  MyRecipes: {selected: 'notebook', unselected: 'notebook-outline'},
};

/** The tabs, under the strip of running timers. */
export const TabBar = ({state, navigation, insets}: BottomTabBarProps) => {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const timers = useTimers();

  const selectTab = (routeKey: string, name: string) => {
    // Lists listen to this event to scroll back to their top.
    navigation.emit({type: 'tabPress', target: routeKey, canPreventDefault: true});
    navigation.navigate(name);
  };

  return (
    <View>
      <TimerStrip timers={timers} onTimerPress={(timer) => navigation.dispatch(createTimerStepAction(timer))} />
      <View
        role="tablist"
        style={[
          styles.bar,
          {backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: insets.bottom},
        ]}>
        {state.routes.map((route, routeIndex) => {
          const name = route.name as keyof TabParams;
          const isSelected = routeIndex === state.index;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => selectTab(route.key, name)}
              style={styles.tab}>
              <View style={[styles.indicator, isSelected && {backgroundColor: colors.primaryContainer}]}>
                <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} color={color} />
              </View>
              <AppText
                variant="labelSmall"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.label}>
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', paddingHorizontal: spacing.xs, borderTopWidth: 1},
  tab: {flex: 1, minWidth: 0, alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
  indicator: {
    width: 56,
    height: 32,
    borderRadius: radii.card,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {fontSize: 11},
});
