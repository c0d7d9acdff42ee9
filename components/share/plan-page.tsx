import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SeasonIllustration } from '@/components/illustrations';
import { PRINT_COLORS } from '@/constants/print-colors';
import { createTheme, ThemeContext, useTheme } from '@/hooks/use-theme';
import { type ExportModel, type ExportPage, PAGE } from '@/lib/export';

import { PageDay } from './page-day';
import { PageText } from './page-text';

/** Keeps an image under 4,096 pixels tall at pixel ratios up to 4. Taller captures can come out blank. */
const IMAGE_MARGIN = 24;

const TITLE_SIZE = { fontSize: PAGE.titleFontSize, lineHeight: PAGE.titleLineHeight };
const SUBTITLE_SIZE = { fontSize: PAGE.subtitleFontSize, lineHeight: PAGE.subtitleLineHeight };
const NOTE_SIZE = { fontSize: PAGE.noteFontSize, lineHeight: PAGE.noteLineHeight };

export type PageFormat = 'pdf' | 'image';

export type PlanPageProps = { model: ExportModel; page: ExportPage; format: PageFormat; pageRef: Ref<View> };

function getMargin(format: PageFormat): number {
  return format === 'pdf' ? PAGE.margin : IMAGE_MARGIN;
}

export function getPageWidth(format: PageFormat): number {
  return PAGE.width + 2 * getMargin(format);
}

export function getPageHeight(format: PageFormat): number {
  return PAGE.height + 2 * getMargin(format);
}

function PageHeader({ model, format }: Pick<PlanPageProps, 'model' | 'format'>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.header, { backgroundColor: colors.hero, borderColor: colors.outline }]}>
      <View style={styles.dinner}>
        <PageText {...TITLE_SIZE} weight="black">
          {model.title}
        </PageText>
        <PageText {...SUBTITLE_SIZE} weight="bold">{`${model.date} · ${model.guests}`}</PageText>
      </View>
      {format === 'image' && (
        <View style={styles.illustration}>
          <SeasonIllustration width={PAGE.illustrationWidth} />
        </View>
      )}
      <View style={[styles.servingTime, { borderColor: colors.outline }]}>
        <PageText {...SUBTITLE_SIZE} weight="bold" color="heroAccent">
          Serving at
        </PageText>
        <PageText {...TITLE_SIZE} weight="black">
          {model.servingTime}
        </PageText>
      </View>
    </View>
  );
}

/** One page at full size: the shared image in the season's light colors, or the PDF's page in its grays. */
export function PlanPage({ model, page, format, pageRef }: PlanPageProps): ReactElement {
  const lightTheme = createTheme('light', useTheme().season);
  const colors = format === 'pdf' ? { ...lightTheme.colors, ...PRINT_COLORS } : lightTheme.colors;
  const pageStyle = {
    width: getPageWidth(format),
    // An image ends with its last row; paper does not.
    minHeight: format === 'pdf' ? getPageHeight(format) : undefined,
    padding: getMargin(format),
    backgroundColor: colors.canvas,
  };
  return (
    <ThemeContext value={{ ...lightTheme, colors }}>
      <View ref={pageRef} testID="plan-page" collapsable={false} style={pageStyle}>
        <PageHeader model={model} format={format} />
        <PageText {...NOTE_SIZE} color="textSecondary" align="center" style={styles.menu}>
          {model.menu}
        </PageText>
        <View style={styles.columns}>
          {page.columns.map((days, columnIndex) => (
            <View key={columnIndex} style={{ width: page.columnWidth }}>
              {days.map((day) => (
                <PageDay key={day.date} day={day} fontSize={page.fontSize} />
              ))}
            </View>
          ))}
        </View>
        <View style={styles.footer}>
          <PageText {...NOTE_SIZE} color="textSecondary" style={styles.note}>
            {model.note}
          </PageText>
          <PageText {...NOTE_SIZE} color="textSecondary" weight="bold" align="right" style={styles.label}>
            {page.label}
          </PageText>
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', borderWidth: 2, borderBottomWidth: 4, borderRadius: 10 },
  dinner: { flex: 1, padding: PAGE.headerPadding },
  illustration: { justifyContent: 'center', marginRight: PAGE.headerPadding },
  servingTime: { width: PAGE.servingWidth, alignItems: 'center', justifyContent: 'center', borderLeftWidth: 2 },
  menu: { paddingVertical: PAGE.notePadding },
  columns: { flexDirection: 'row', justifyContent: 'space-between' },
  footer: { flexDirection: 'row', marginTop: PAGE.notePadding, paddingVertical: PAGE.notePadding },
  note: { flex: 1 },
  label: { width: PAGE.servingWidth },
});
