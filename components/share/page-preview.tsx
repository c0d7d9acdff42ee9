import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';

import { getPageHeight, getPageWidth, PlanPage, type PlanPageProps } from './plan-page';

/** Scales a page to the available width. With `isZoomed` the page is shown at full size and scrolls sideways. */
export function PagePreview({ isZoomed, ...pageProps }: PlanPageProps & { isZoomed: boolean }): ReactElement {
  const pageWidth = getPageWidth(pageProps.format);
  const [frameWidth, setFrameWidth] = useState(0);
  const [pageHeight, setPageHeight] = useState(getPageHeight(pageProps.format));
  const scale = isZoomed ? 1 : frameWidth / pageWidth;
  return (
    <Card isFlush>
      <ScrollView
        horizontal
        scrollEnabled={isZoomed}
        onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
      >
        <View
          accessible
          role="img"
          aria-label={`Preview of the plan for ${pageProps.model.title}. Choose Text to read every step.`}
          style={[styles.frame, { width: pageWidth * scale, height: pageHeight * scale }]}
        >
          <View
            onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
            style={[styles.page, { width: pageWidth, transform: [{ scale }] }]}
          >
            <PlanPage {...pageProps} />
          </View>
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  page: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
