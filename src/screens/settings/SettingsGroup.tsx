import {Children, Fragment, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {spacing} from '../../styles/tokens';

/** A titled card, with a divider between its children. */
export const SettingsGroup = ({title, children}: {title: string; children: ReactNode}) => (
  <View style={styles.group}>
    <AppText role="heading" variant="titleSmall" color="primary" style={styles.title}>
      {title}
    </AppText>
    <Card>
      {Children.toArray(children).map((child, childIndex) => (
        <Fragment key={childIndex}>
          {childIndex > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
  title: {marginHorizontal: spacing.xs},
});
