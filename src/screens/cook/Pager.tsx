import {useEffect, useRef, type ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import {usePaintedValue} from '../../components/usePaintedValue';
import {spacing} from '../../styles/tokens';

interface Props {
  pageCount: number;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  renderPage: (pageIndex: number) => ReactNode;
}

/** Full-width pages to swipe through. Only the current page and its two neighbors are rendered. */
export const Pager = ({pageCount, pageIndex, onPageChange, renderPage}: Props) => {
  const {width} = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const scrolledPageIndex = useRef(pageIndex);
  // The neighbors of a new page mount once that page is on screen.
  const paintedPageIndex = usePaintedValue(pageIndex) ?? NaN;

  // A change that came from a swipe needs no scroll, which would pull the page from under the finger.
  useEffect(() => {
    if (scrolledPageIndex.current !== pageIndex) {
      scrolledPageIndex.current = pageIndex;
      scrollRef.current?.scrollTo({x: pageIndex * width, animated: false});
    }
  }, [pageIndex, width]);

  const handleScroll = ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) => {
    const nearestPageIndex = Math.min(Math.max(Math.round(nativeEvent.contentOffset.x / width), 0), pageCount - 1);
    if (nearestPageIndex !== scrolledPageIndex.current) {
      scrolledPageIndex.current = nearestPageIndex;
      onPageChange(nearestPageIndex);
    }
  };

  return (
    <ScrollView
      ref={scrollRef}
      testID="step-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      onScroll={handleScroll}
      // Android drops throttled events and sends no last one; 16 turns throttling off.
      scrollEventThrottle={16}
      // Scrolling has no effect before the first layout, and a timer opens the pager on any page.
      onContentSizeChange={() => scrollRef.current?.scrollTo({x: pageIndex * width, animated: false})}>
      {Array.from({length: pageCount}, (_, index) => (
        <View key={index} aria-hidden={index !== pageIndex} style={[styles.page, {width}]}>
          {(index === pageIndex || Math.abs(index - paintedPageIndex) <= 1) && (
            <ScrollView contentContainerStyle={styles.pageContent}>{renderPage(index)}</ScrollView>
          )}
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: {height: '100%'},
  pageContent: {flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm},
});
